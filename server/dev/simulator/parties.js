// The customer and the business line that the header selects.

import { createElement, pollValue, sendRequest } from './page.js';

const lineSelect = document.querySelector('#business-line');
let accounts = [];

export function getCustomerNumber() {
  return document.querySelector('#customer-number').value;
}

/** Returns `{userId, email, displayName, e164}`, or undefined while no account has a number. */
export function getSelectedLine() {
  return accounts[lineSelect.selectedIndex];
}

// A change of the list selects its first entry, which is the newest line.
pollValue(
  () => sendRequest('GET', '/dev/accounts'),
  ({ items }) => {
    accounts = items;
    lineSelect.replaceChildren(
      ...items.map(({ e164, email }) =>
        createElement('option', { value: e164 }, `${e164} · ${email}`),
      ),
    );
  },
);
