import { set } from 'date-fns/set';

/** Returns `date` at `time` (`HH:mm`) in the phone's time zone. */
export function setWallTime(date: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}
