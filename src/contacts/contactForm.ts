import { z } from 'zod';

import { emailFormSchema } from '../auth/useEmailSignIn';
import { formatPhoneNumber, parsePhoneInput } from '../lib/phone';
import { createTextSchema } from '../lib/textLength';
import type { Contact } from './types';

export const MAX_PHONE_COUNT = 10;
const MAX_NOTES_LENGTH = 5000;
const MAX_NAME_LENGTH = 200;

type ContactFormSchema = ReturnType<typeof createContactFormSchema>;
export type ContactFormValues = z.input<ContactFormSchema>;
export type ContactFields = z.output<ContactFormSchema>;

/** An empty number field is ignored, unless every one is empty. */
function createPhonesSchema(country: string) {
  return z.array(z.object({ value: z.string() })).transform((fields, context) => {
    const hasFilledField = fields.some(({ value }) => value.trim());
    return fields.flatMap(({ value }, index) => {
      const parsed = parsePhoneInput(value, country);
      if (parsed.isValid) {
        return parsed.e164;
      }
      if (value.trim() || (index === 0 && !hasFilledField)) {
        context.addIssue({ code: 'custom', path: [index, 'value'], message: parsed.error });
      }
      return [];
    });
  });
}

export function createContactFormSchema(country: string) {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    phones: createPhonesSchema(country),
    email: z
      .string()
      .transform((email) => email.trim() || null)
      .pipe(emailFormSchema.shape.email.nullable()),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    labelIds: z.array(z.string()),
  });
}

/** Formats `phone`, unless the result would be parsed as another number in `country`. */
export function formatPhoneField(phone: string, country: string): string {
  const formattedPhone = formatPhoneNumber(phone);
  const parsed = parsePhoneInput(formattedPhone, country);
  return parsed.isValid && parsed.e164 === phone ? formattedPhone : phone;
}

export function buildFormValues(contact: Partial<Contact>, country: string): ContactFormValues {
  return {
    name: contact.name ?? '',
    phones: (contact.phones ?? ['']).map((phone) => ({ value: formatPhoneField(phone, country) })),
    email: contact.email ?? '',
    notes: contact.notes ?? '',
    labelIds: contact.labelIds ?? [],
  };
}
