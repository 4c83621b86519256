/** The named parts of a day in ascending order of `startHour`, the first of which starts at 0. */
export type DayPeriods = readonly [DayPeriod, ...DayPeriod[]];

interface DayPeriod {
  startHour: number;
  name: string;
}

/** Converts an `hour` of 0 to 23 to an hour of 1 to 12. */
export function convertTo12Hour(hour: number): number {
  return hour % 12 === 0 ? 12 : hour % 12;
}

export function getDayPeriodName(dayPeriods: DayPeriods, hour: number): string {
  const dayPeriod = dayPeriods.findLast(({ startHour }) => startHour <= hour) ?? dayPeriods[0];
  return dayPeriod.name;
}

/**
 * Appends `minute` as it is read from a digital clock: "13", "13 oh 5", "13 21".
 * Without `zeroWord`, 20:01 would be heard as 21.
 */
export function appendDigitalMinute(hourText: string, minute: number, zeroWord: string): string {
  if (minute === 0) return hourText;
  return minute < 10 ? `${hourText} ${zeroWord} ${minute}` : `${hourText} ${minute}`;
}
