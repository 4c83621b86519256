/** The selectable sounds that ship with the app, as assets/sounds/<id>.wav. Periods store these IDs. */
export const BUILT_IN_SOUNDS = [
  { id: 'soft_chime', category: 'chime', durationMs: 1000 },
  { id: 'wood_block', category: 'chime', durationMs: 600 },
  { id: 'two_bells', category: 'chime', durationMs: 1400 },
  { id: 'rising_alarm', category: 'alarm', durationMs: 4000 },
  { id: 'classic_alarm', category: 'alarm', durationMs: 2000 },
] as const;

export type BuiltInSound = (typeof BUILT_IN_SOUNDS)[number];

export const DEFAULT_ALARM_SOUND_ID = 'rising_alarm';

/** Signals that speech failed. It is not selectable, so it always has that meaning. */
export const FAILURE_BEEP = { id: 'failure_beep', durationMs: 400 } as const;

export type SoundAssetId = BuiltInSound['id'] | typeof FAILURE_BEEP.id;

export function findBuiltInSound(soundId: string): BuiltInSound | undefined {
  return BUILT_IN_SOUNDS.find((sound) => sound.id === soundId);
}
