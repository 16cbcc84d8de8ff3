import { addHandler, sendRequest } from './page.js';
import { getSelectedLine } from './parties.js';

for (const form of document.querySelectorAll('#account form')) {
  addHandler(form, 'submit', () =>
    sendRequest(
      'PATCH',
      `/dev/accounts/${getSelectedLine().userId}`,
      Object.fromEntries(new FormData(form)),
    ),
  );
}
