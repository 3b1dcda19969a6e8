export const API_PATH = '/api';

/** The proxy drops the connection of each request that carries this cookie. */
export const OFFLINE_COOKIE = 'turas_preview_offline=1';

/** A browser cannot set WebSocket headers, so the proxy moves this query parameter into one. */
export const SOCKET_TOKEN_PARAMETER = 'bearer_token';
