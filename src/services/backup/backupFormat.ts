import * as z from 'zod/mini';

import { countSchema, epochMsSchema } from '@/models/fields';
import { BYTES_PER_MEGABYTE } from '@/models/limits';
import { isQuickTimer, scheduleSchema } from '@/models/schedule';
import { settingsSchema } from '@/models/settings';
import { soundSchema } from '@/models/sound';

// docs/formats.md describes this format.

export const BACKUP_FORMAT_NAME = 'hourcall-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const DATA_PATH = 'data.json';

/** JSON is parsed in memory. At the app's limits, with every character escaped, the data takes under 5 MB. */
export const MAX_JSON_BYTES = 6 * BYTES_PER_MEGABYTE;

/** The part of the manifest that every format version has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().check(z.positive()),
});

const manifestEntrySchema = z.object({ path: z.string(), sizeBytes: countSchema, crc32: z.uint32() });

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export const manifestSchema = z.extend(manifestHeaderSchema, {
  createdAt: epochMsSchema,
  entries: z.array(manifestEntrySchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

function hasUniqueValues<Item>(items: Item[], field: keyof Item): boolean {
  return new Set(items.map((item) => item[field])).size === items.length;
}

export const backupDataSchema = z.object({
  schedules: z
    .array(scheduleSchema)
    .check(z.refine((schedules) => hasUniqueValues(schedules, 'id') && !schedules.some(isQuickTimer))),
  sounds: z
    .array(soundSchema)
    .check(z.refine((sounds) => hasUniqueValues(sounds, 'id') && hasUniqueValues(sounds, 'filePath'))),
  settings: settingsSchema,
});

export type BackupData = z.infer<typeof backupDataSchema>;
