export const MAX_SCHEDULE_COUNT = 50;
/** Quick timers are counted apart from saved schedules, so that a full list never blocks a timer. */
export const MAX_QUICK_TIMER_COUNT = 20;
export const MAX_PERIOD_COUNT = 30;
export const MAX_ROUND_COUNT = 99;
export const MAX_SOUND_COUNT = 100;
export const MAX_HISTORY_ENTRY_COUNT = 200;

/** Text lengths are in code points. */
export const MAX_NAME_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 200;

export const MIN_DURATION_SEC = 5;
export const MAX_DURATION_SEC = 86_400;
export const MIN_FREQUENCY_SEC = 10;
export const MAX_FREQUENCY_SEC = 3600;
export const MIN_SNOOZE_SEC = 5;
export const MAX_SNOOZE_SEC = 300;

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

export const MAX_PRE_SOUND_MS = 10_000;
export const MAX_RINGING_MS = 60_000;
export const MAX_RECORDING_MS = 60_000;

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_SOUND_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_SOUND_LIBRARY_BYTES = 450 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_BYTES = 500 * BYTES_PER_MEGABYTE;
