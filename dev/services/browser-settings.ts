// The end-to-end tests set these keys, so one exported bundle serves any number of test servers.
export const API_URL_KEY = 'pepin-dev-api-url';
export const PANEL_HIDDEN_KEY = 'pepin-dev-panel-hidden';
export const LOCATION_DENIED_KEY = 'pepin-dev-location-denied';
export const SECURE_STORAGE_PREFIX = 'pepin-dev-secure:';
export const NOTIFICATION_PERMISSION_KEY = 'pepin-dev-notification-permission';
export const NOTIFICATIONS_KEY = 'pepin-dev-notifications';
export const LOCK_SCREEN_KEY = 'pepin-dev-lock-screen';

/** The window event that stands for a tap on a notification. Its detail is the path to open. */
export const NOTIFICATION_OPEN_EVENT = 'pepin-dev-notification-open';

/** Followed by a language, the type of the window event that switches to it for a capture. */
export const LANGUAGE_EVENT_PREFIX = 'pepin-dev-language:';
