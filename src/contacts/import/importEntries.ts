import type { Schemas } from '../../api/types';
import { formatPhoneNumber, isShortCode, parsePhoneInput } from '../../lib/phone';
import { foldText } from '../../lib/textMatching';

const PARSE_BATCH_SIZE = 500;

export type ImportSource = 'device' | 'square';
export type ImportRecord = Schemas['ImportRecord'];

/** A row of the import checklist. */
export interface ImportEntry {
  id: string;
  record: ImportRecord;
  /** The name without case and accents, for sorting and searching. */
  foldedName: string;
  /** The usable numbers of `record`, in E.164 form. */
  validPhones: string[];
  /** Set when `validPhones` is empty. */
  skipReason?: Schemas['ImportSkipReason'];
}

export function buildImportEntry(record: ImportRecord, id: string, country: string): ImportEntry {
  const results = record.phones.map((phone) => parsePhoneInput(phone, country));
  const validPhones = results.flatMap((result) => (result.isValid ? result.e164 : []));
  const entry = { id, record, foldedName: foldText(record.name ?? ''), validPhones };
  if (validPhones.length > 0) {
    return entry;
  }
  if (results.length === 0) {
    return { ...entry, skipReason: 'no_number' };
  }
  const lacksAreaCode = results.some((result) => !result.isValid && result.hint);
  return { ...entry, skipReason: lacksAreaCode ? 'missing_area_code' : 'invalid_number' };
}

/** Unnamed entries come last. On Hermes, `Intl.Collator` would make one native call per comparison. */
function compareByName({ foldedName: a }: ImportEntry, { foldedName: b }: ImportEntry): number {
  if (a === b) {
    return 0;
  }
  return b === '' || (a !== '' && a < b) ? -1 : 1;
}

/** Returns the entries sorted by name. It yields between batches, so that the screen stays responsive. */
export async function buildImportEntries(
  records: ImportRecord[],
  country: string,
): Promise<ImportEntry[]> {
  const entries: ImportEntry[] = [];
  for (const [index, record] of records.entries()) {
    entries.push(buildImportEntry(record, record.externalId ?? `index-${index}`, country));
    if (entries.length % PARSE_BATCH_SIZE === 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
  return entries.sort(compareByName);
}

/** The best number that an entry has, or else its e-mail address. */
export function getEntryDetail({ record, validPhones: [validPhone] }: ImportEntry): string {
  return validPhone ? formatPhoneNumber(validPhone) : (record.phones[0] ?? record.email ?? '');
}

export function getEntryTitle(entry: ImportEntry): string {
  return entry.record.name || getEntryDetail(entry) || 'No name';
}

export function describeSkipReason({ skipReason, record }: ImportEntry): string {
  switch (skipReason) {
    case 'no_number':
      return 'No phone number';
    case 'missing_area_code':
      return 'Number has no area code';
    default:
      return record.phones.some(isShortCode)
        ? 'Short code, not a phone number'
        : 'Not a valid number';
  }
}
