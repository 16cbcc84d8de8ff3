import { parseIncompletePhoneNumber } from 'libphonenumber-js';

import { formatPhoneNumber, parsePhoneInput } from '../lib/phone';

/** An international prefix of up to 4 digits, followed by the 15 digits of E.164. */
const MAX_DIAL_LENGTH = 19;

/** Appends a keypad `key`. A `+` is accepted only as the first character. */
export function appendDialKey(input: string, key: string): string {
  if (key === '+' && input !== '') return input;
  return (input + key).slice(0, MAX_DIAL_LENGTH);
}

/** Converts pasted text or an E.164 number to the keys that dial it. Returns '' when it has no digits. */
export function toDialInput(text: string, country: string): string {
  const parsed = parsePhoneInput(text, country);
  if (!parsed.isValid) return parseIncompletePhoneNumber(text).slice(0, MAX_DIAL_LENGTH);
  // The national form is used only when it dials the same number from `country`.
  const displayedInput = parseIncompletePhoneNumber(formatPhoneNumber(parsed.e164));
  const reparsed = parsePhoneInput(displayedInput, country);
  return reparsed.isValid && reparsed.e164 === parsed.e164 ? displayedInput : parsed.e164;
}
