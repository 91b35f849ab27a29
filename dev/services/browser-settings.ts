// The end-to-end tests set these keys, so one exported bundle serves any number of test servers.
export const API_URL_KEY = 'pepin-dev-api-url';
export const PANEL_HIDDEN_KEY = 'pepin-dev-panel-hidden';
export const LOCATION_DENIED_KEY = 'pepin-dev-location-denied';
export const SECURE_STORAGE_PREFIX = 'pepin-dev-secure:';

/** Followed by a language, the type of the window event that switches to it for a capture. */
export const LANGUAGE_EVENT_PREFIX = 'pepin-dev-language:';
