/** Has exactly `MAX_FOCUS_LENGTH` characters. */
export const LONGEST_FOCUS =
  'The families of Ballynafeigh, Rosetta and the Ormeau Road, and all who work here';
