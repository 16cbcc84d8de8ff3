import { ApiError, NetworkError, type ErrorCode } from './errors';

const DEFAULT_TEXT = 'Something went wrong. Please try again.';

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  // General
  unauthorized: 'Please sign in again.',
  not_found: 'This is no longer available.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  service_unavailable: 'Shopbell is having trouble right now. Try again in a moment.',

  // Sign-in
  invalid_email: 'Enter a valid e-mail address',
  invalid_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  invalid_identity_token: 'We couldn’t confirm that sign-in. Try again, or use your e-mail.',

  // Line and subscription
  registration_required: 'Register your business first.',
  number_required: 'Pick a business number first.',
  number_unavailable: 'That number was just taken. Pick another one.',
  number_already_active: 'You already have a business number.',
  trial_already_used: 'You’ve already had your free trial.',
  subscription_required: 'Your subscription has expired. Renew it to call and text.',
  account_suspended: 'Your account is suspended. Contact support.',

  // Remote numbers
  invalid_number: 'Enter a valid number',
  missing_area_code: 'Enter a valid number. Include the area code.',
  emergency_number: 'Use your phone’s own dialer for emergency numbers.',
  destination_not_allowed: 'Your line can’t reach this number. It’s abroad or premium rate.',

  // Calls and greetings
  call_in_progress: 'Your business line is already on a call.',
  call_not_ringing: 'This call is no longer ringing.',
  call_ended: 'This call has ended.',
  invalid_audio: 'We couldn’t read that recording. Please record it again.',
  greeting_too_long: 'A greeting can be up to 1 minute long.',
  greeting_silent: 'We couldn’t hear anything. Please record it again.',
  speech_not_configured: 'Typed greetings aren’t available. Record one instead.',

  // Contacts
  number_already_saved: 'Another contact already has this number.',
  contact_limit_reached: 'You can keep up to 50,000 contacts. Delete some to add more.',
  label_limit_reached: 'You can have up to 50 labels. Delete one to add another.',
  label_name_taken: 'You already have a label with this name',
  opted_out_by_customer: 'This customer opted out by text. They can text START to opt back in.',
  square_not_connected: 'Connect your Square account first.',
  invalid_square_grant: 'That Square sign-in has expired. Connect again.',

  // Texts
  message_too_long: 'A text can have up to 1,600 characters.',
  daily_limit_reached: 'Daily sending limit reached, try tomorrow.',
  message_not_deletable: 'This text is already on its way.',
  message_not_retryable: 'A campaign text can’t be sent again.',
  saved_reply_limit_reached: 'You can keep up to 100 saved replies.',
  invalid_image: 'This photo can’t be opened. Choose another one.',
  image_too_large: 'This photo is larger than 5 MB. Choose a smaller one.',
  image_dimensions_too_large: 'This photo has too many pixels. Choose a smaller one.',

  // Campaigns
  registration_not_approved: 'You can send campaigns once your registration is approved.',
  line_inactive: 'Your business line isn’t active.',
  no_recipients: 'Nobody with these labels can get this campaign.',
  too_many_recipients: 'A campaign can go to at most 1,000 people.',
  invalid_schedule: 'Pick a time within the next year.',
  campaign_not_editable: 'This campaign has already gone out or was canceled.',
};

export function getErrorCodeText(code: ErrorCode): string {
  return ERROR_TEXTS[code] ?? DEFAULT_TEXT;
}

/** Returns the sentence that the owner sees for any thrown error. */
export function getErrorText(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'No connection. Check your internet and try again.';
  }
  if (error instanceof ApiError && error.code) {
    return getErrorCodeText(error.code);
  }
  return DEFAULT_TEXT;
}
