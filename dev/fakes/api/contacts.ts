import type { Schemas } from '../../../src/api/types';
import type { Contact, Label } from '../../../src/contacts/types';
import { buildErrorResponse, buildPage, type InMemoryServer } from './InMemoryServer';

export function buildContact(overrides?: Partial<Contact>): Contact {
  return {
    id: 'contact-1',
    name: 'Maria Alvarez',
    phones: ['+14155550118'],
    source: 'manual',
    vip: false,
    muted: false,
    blocked: false,
    optedOut: false,
    optedOutByCustomer: false,
    labelIds: [],
    createdAt: '2026-03-05T17:00:00Z',
    ...overrides,
  };
}

export function buildLabel(overrides?: Partial<Label>): Label {
  return { id: 'label-1', name: 'Clients', color: '#3572F0', contactCount: 0, ...overrides };
}

function updateRecord<Item extends { id: string }>(items: Item[], id: string, changes: object) {
  const item = items.find((item) => item.id === id);
  return item ? Object.assign(item, changes) : buildErrorResponse(404, 'not_found');
}

function deleteRecord(items: { id: string }[], id: string) {
  items.splice(0, items.length, ...items.filter((item) => item.id !== id));
}

/** Lists keep the order of `contacts`. */
export function installContactRoutes(server: InMemoryServer) {
  const contacts: Contact[] = [];
  const labels: Label[] = [];
  const blockedNumbers: Schemas['BlockedNumber'][] = [];

  const filterContacts = (filter: { query?: string; labelId?: string; vip?: string }) =>
    contacts.filter(
      ({ name, phones, notes, labelIds, vip }) =>
        [name, notes, ...phones]
          .join()
          .toLowerCase()
          .includes(filter.query?.toLowerCase() ?? '') &&
        (!filter.labelId || labelIds.includes(filter.labelId)) &&
        (!filter.vip || vip),
    );

  server.handle('get', '/contacts', ({ query: { offset = 0, limit = 50, ...filter } }) =>
    buildPage(filterContacts(filter).slice(Number(offset), Number(offset) + Number(limit))),
  );
  server.handle('get', '/contacts/sections', ({ query }) => {
    const initials = filterContacts(query).map(({ name }) => name[0] ?? '#');
    return buildPage(
      Array.from(new Set(initials), (letter) => ({
        letter,
        contactCount: initials.filter((initial) => initial === letter).length,
      })),
    );
  });
  server.handle('get', '/contacts/ids', ({ query }) =>
    buildPage(filterContacts(query).map(({ id }) => id)),
  );
  server.handle('get', '/contacts/numbers', () =>
    buildPage(contacts.flatMap(({ phones }) => phones)),
  );
  server.handle('post', '/contacts', ({ body }) => {
    const contact = buildContact({ ...body, id: `created-contact-${contacts.length}` });
    contacts.push(contact);
    return contact;
  });
  server.handle('get', '/contacts/{id}', ({ path }) => updateRecord(contacts, path.id, {}));
  server.handle('patch', '/contacts/{id}', ({ path, body }) =>
    updateRecord(contacts, path.id, body),
  );
  server.handle('delete', '/contacts/{id}', ({ path }) => deleteRecord(contacts, path.id));
  server.handle('get', '/contacts/{id}/timeline', () => ({
    ...buildPage([]),
    previousCursor: null,
  }));
  server.handle('post', '/contacts/labels', () => {});
  server.handle('post', '/contacts/import', ({ body }) => ({
    addedCount: body.contacts.length,
    mergedCount: 0,
    skippedCount: 0,
    contactCount: body.contacts.length,
    merged: [],
    skipped: [],
  }));

  server.handle('get', '/labels', () => buildPage(labels));
  server.handle('post', '/labels', ({ body }) => {
    const label = buildLabel({ ...body, id: `created-label-${labels.length}` });
    labels.push(label);
    return label;
  });
  server.handle('patch', '/labels/{id}', ({ path, body }) => updateRecord(labels, path.id, body));
  server.handle('delete', '/labels/{id}', ({ path }) => deleteRecord(labels, path.id));

  const getRemoteParty = (remoteNumber: string) => ({
    contact: contacts.find(({ phones }) => phones.includes(remoteNumber)) ?? null,
    flags: {
      blocked: blockedNumbers.some((blocked) => blocked.remoteNumber === remoteNumber),
      notSpam: false,
    },
  });
  server.handle('get', '/number-flags', ({ query }) => getRemoteParty(query.remoteNumber));
  server.handle('patch', '/number-flags', ({ body }) => getRemoteParty(body.remoteNumber));
  server.handle('get', '/blocked-numbers', () => buildPage(blockedNumbers));

  return { contacts, labels, blockedNumbers };
}
