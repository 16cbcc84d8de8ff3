import {
  AsYouType,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

/** The server's `remoteNumber` for a caller who withheld their number. */
export const WITHHELD_NUMBER = 'anonymous';

const NANP_CALLING_CODE = '1';
const NANP_NATIONAL_LENGTH = 10;
const NANP_LOCAL_LENGTH = 7;
const EMERGENCY_NUMBER_PATTERN = /^([2-9]11|112|988)$/;

export type ParsedPhoneInput =
  { isValid: true; e164: string } | { isValid: false; error: string; hint?: string };

/** Removes the invisible format characters and unusual spaces that pasted numbers carry. */
function cleanPhoneInput(input: string): string {
  return input
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function toCountryCode(country: string): CountryCode | undefined {
  return isSupportedCountry(country) ? country : undefined;
}

/**
 * Parses a typed or pasted number in `country`. A possible length is enough, so area codes that
 * are newer than the metadata work. `error` and `hint` are the texts for the form.
 */
export function parsePhoneInput(input: string, country: string): ParsedPhoneInput {
  const error = 'Enter a valid number';
  const number = parsePhoneNumberFromString(cleanPhoneInput(input), toCountryCode(country));
  if (!number) {
    return { isValid: false, error };
  }
  const digitCount = number.nationalNumber.length;
  const isNanp = number.countryCallingCode === NANP_CALLING_CODE;
  if (isNanp && digitCount === NANP_LOCAL_LENGTH) {
    return { isValid: false, error, hint: 'Include the area code' };
  }
  const isPossible = isNanp ? digitCount === NANP_NATIONAL_LENGTH : number.isPossible();
  return isPossible ? { isValid: true, e164: number.number } : { isValid: false, error };
}

/** True for an E.164 number; false for a short code, an alphanumeric sender or a withheld caller. */
export function isFullNumber(remoteNumber: string): boolean {
  return /^\+\d+$/.test(remoteNumber);
}

export function isShortCode(remoteNumber: string): boolean {
  return /^\d{3,6}$/.test(remoteNumber);
}

/** Returns the digits of an emergency or N11 number, or null for any other input. */
export function parseEmergencyNumber(input: string): string | null {
  const digits = cleanPhoneInput(input).replace(/[\s().-]/g, '');
  return EMERGENCY_NUMBER_PATTERN.test(digits) ? digits : null;
}

/** Formats any remote address: "(415) 555-0142", "+44 20 7946 0958", "72345", "Private number". */
export function formatPhoneNumber(remoteNumber: string): string {
  if (remoteNumber === WITHHELD_NUMBER) {
    return 'Private number';
  }
  const number = parsePhoneNumberFromString(remoteNumber);
  if (!number) {
    return remoteNumber;
  }
  return number.countryCallingCode === NANP_CALLING_CODE
    ? number.formatNational()
    : number.formatInternational();
}

/** Formats a number while it is being dialed. Input with `*` or `#` is returned unchanged. */
export function formatPartialNumber(input: string, country: string): string {
  return /[*#]/.test(input) ? input : new AsYouType(toCountryCode(country)).input(input);
}
