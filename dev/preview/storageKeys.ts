// The localStorage keys through which a browser test configures the preview.

/** Overrides the API address, because each test worker has its own server. */
export const API_URL_KEY = 'preview/apiUrl';
export const SESSION_KEY = 'preview/session';
/** The value `true` makes the push fake report that notifications are denied. */
export const PUSH_DENIED_KEY = 'preview/pushDenied';
/** A `PushMessage` as JSON. The next load acts as a launch by a tap on its notification. */
export const LAUNCH_PUSH_KEY = 'preview/launchPush';
/** `AddressBookOptions` as JSON, for the fake of the phone's own contacts. */
export const ADDRESS_BOOK_KEY = 'preview/addressBook';
