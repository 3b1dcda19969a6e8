export interface Clock {
  getTimeMs(): number;
  /** The IANA name of the phone's current time zone. */
  getTimeZone(): string;
}
