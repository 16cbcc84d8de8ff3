import { parseEmergencyNumber, parsePhoneInput, type ParsedPhoneInput } from '../lib/phone';

/** Parses the To field of a new text. `error` and `hint` are the texts for the form. */
export function parseRecipient(input: string, country: string): ParsedPhoneInput {
  const emergencyNumber = parseEmergencyNumber(input);
  if (emergencyNumber) {
    return { isValid: false, error: `Text to ${emergencyNumber} isn't available. Call instead.` };
  }
  if (!/\p{Nd}/u.test(input)) {
    return { isValid: false, error: 'Choose a contact or enter a number' };
  }
  return parsePhoneInput(input, country);
}
