import type {
  AddressBookAccess,
  AddressBookEntry,
  AddressBookService,
} from '../../src/services/addressBook';

const LIMITED_ENTRY_COUNT = 3;

/** Several of these are also contacts of the demo business. */
const SAMPLE_ENTRIES: AddressBookEntry[] = [
  { name: 'Abby Lindgren', phones: ['(628) 555-0104'] },
  { name: 'Alice Tanaka', phones: ['415.555.0137'], email: 'alice@example.com' },
  { name: 'Andre Silva', phones: ['1-628-555-0116'] },
  { name: 'Aunt June', phones: ['510-555-0122'] },
  { name: 'Bay Tile Co.', phones: [], email: 'orders@example.com' },
  { name: 'Ben Carter', phones: ['+1 415 555 0149'] },
  { name: 'Bright Smile Dental', phones: ['(628) 555-0120 x12'] },
  { name: 'Camille Dubois', phones: ['+33 1 99 00 12 34'] },
  { name: 'Dev Patel', phones: ['tel:+1-628-555-0133', '628 555 0134'] },
  { name: 'Gary (drywall)', phones: ['555-0161'] },
  { name: 'Mom', phones: ['(707) 555-0108'] },
  { name: 'Parts Alerts', phones: ['72345'] },
  { name: 'Yusuf Demir', phones: ['6285550147'] },
  { name: '', phones: ['(628) 555-0155'] },
].map((entry, index) => ({ id: `entry-${index}`, ...entry }));

/** Builds entries with distinct numbers, spread evenly over the initials A to Z. */
export function buildAddressBookEntries(entryCount: number): AddressBookEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    id: `entry-${index}`,
    name: `${String.fromCharCode(65 + (index % 26))} Customer ${String(index).padStart(5, '0')}`,
    phones: [`+1628${2_000_000 + index}`],
  }));
}

export class FakeAddressBook implements AddressBookService {
  private sharedEntryCount = LIMITED_ENTRY_COUNT;

  constructor(
    public access: AddressBookAccess = 'granted',
    public entries = SAMPLE_ENTRIES,
  ) {}

  async requestAccess() {
    return this.access;
  }

  async listEntries() {
    return this.access === 'limited' ? this.entries.slice(0, this.sharedEntryCount) : this.entries;
  }

  async extendAccess() {
    this.sharedEntryCount += LIMITED_ENTRY_COUNT;
  }
}
