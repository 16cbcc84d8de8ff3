import { allCountries } from 'country-region-data';
import { z } from 'zod';

import type { Schemas } from '../api/types';
import { createTextSchema } from '../lib/textLength';
import type { Tone } from '../theme';

export type Business = Schemas['Business'];

const MAX_NAME_LENGTH = 100;
const MIN_TAX_ID_LENGTH = 5;
const MAX_TAX_ID_LENGTH = 20;
const REVIEWED_FIELDS = ['legalName', 'type', 'country', 'region', 'taxId'] as const;

export const BUSINESS_TYPES: { value: Business['type']; label: string }[] = [
  { value: 'sole_prop', label: 'Sole proprietor' },
  { value: 'llc', label: 'LLC' },
  { value: 'corp', label: 'Corp' },
  { value: 'other', label: 'Other' },
];

export const REGISTRATION_TAGS: Record<
  Business['registrationStatus'],
  { label: string; tone: Tone }
> = {
  draft: { label: 'Not sent', tone: 'warning' },
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

function isValidTaxId(taxId: string): boolean {
  const { length } = taxId.replace(/[^a-z\d]/gi, '');
  return taxId === '' || (length >= MIN_TAX_ID_LENGTH && length <= MAX_TAX_ID_LENGTH);
}

export const businessNameSchema = createTextSchema(MAX_NAME_LENGTH);

export const registrationSchema = z.object({
  legalName: businessNameSchema.min(1, 'Enter your business’s legal name'),
  type: z.enum(BUSINESS_TYPES.map(({ value }) => value)),
  country: z.string().min(1, 'Choose a country'),
  region: z.string().min(1, 'Choose a state or region'),
  /** Null keeps the ID that the server has stored, which it never returns in full. */
  taxId: z
    .string()
    .trim()
    .refine(isValidTaxId, 'Enter a valid tax ID, or leave it empty')
    .nullable(),
  displayName: businessNameSchema,
});

export type RegistrationValues = z.infer<typeof registrationSchema>;

/** The form's initial values. A new business starts in the phone's country if that is offered. */
export function getRegistrationValues(
  business: Business | null,
  countries: string[],
  phoneCountry: string | null,
): RegistrationValues {
  if (business) {
    return getStoredValues(business);
  }
  const country = countries.find((code) => code === phoneCountry) ?? countries[0] ?? '';
  return { legalName: '', type: 'sole_prop', country, region: '', taxId: '', displayName: '' };
}

/** False when carriers have approved `business` and `values` changes nothing that they review. */
export function needsReview(values: RegistrationValues, business: Business | null): boolean {
  if (business?.registrationStatus !== 'approved') {
    return true;
  }
  const storedValues = getStoredValues(business);
  return REVIEWED_FIELDS.some((field) => values[field] !== storedValues[field]);
}

function getStoredValues(business: Business): RegistrationValues {
  const { legalName, type, country, region, displayName, taxIdSuffix } = business;
  return {
    legalName,
    type,
    country,
    region,
    taxId: taxIdSuffix ? null : '',
    displayName: displayName === legalName ? '' : displayName,
  };
}

/** Returns the English name and the sorted region names of the ISO 3166-1 country `countryCode`. */
export function getCountry(countryCode: string): { name: string; regions: string[] } {
  const [name, , regions] = allCountries.find(([, code]) => code === countryCode) ?? [];
  const regionNames = regions?.map(([regionName]) => regionName) ?? [];
  return { name: name ?? countryCode, regions: regionNames.sort((a, b) => a.localeCompare(b)) };
}
