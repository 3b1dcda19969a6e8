/** Has exactly `MAX_FOCUS_LENGTH` characters. */
export const LONGEST_FOCUS =
  'The families of Ballynafeigh, Rosetta and the Ormeau Road, and all who work here';

/** Has exactly `MAX_DISPLAY_NAME_LENGTH` characters. */
export const LONGEST_NAME = 'Ballaghaderreen Prayer Walkers';
