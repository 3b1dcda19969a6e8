/** Has exactly `MAX_FOCUS_LENGTH` characters. */
export const LONGEST_FOCUS =
  'The families of Ballynafeigh, Rosetta and the Ormeau Road, and all who work here';

/** Has exactly `MAX_DISPLAY_NAME_LENGTH` characters. */
export const LONGEST_NAME = 'Ballaghaderreen Prayer Walkers';

/** Has exactly `MAX_PRAYER_TEXT_LENGTH` characters. */
export const LONGEST_PRAYER =
  'For everyone on the stroke ward in Ballinasloe, for the families who drive two hours to sit with them, and for the nurses, physiotherapists and chaplains who keep their spirits up through a long night';
