/** The `creator` of the files that the app and the server write. */
export const TURAS_CREATOR = 'Turas';
/** The name that they give a walk without a focus. */
export const DEFAULT_TRACK_NAME = 'Prayer walk';
export const GPX_MIME_TYPE = 'application/gpx+xml';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_WALKS_PER_FILE = 500;
