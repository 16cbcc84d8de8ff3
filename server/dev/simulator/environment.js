// The Clock and Faults panels.

import { addHandler, pollValue, sendRequest } from './page.js';

const clockForm = document.querySelector('#clock-form');
const faultsForm = document.querySelector('#faults-form');
const faultCheckboxes = [...faultsForm.querySelectorAll('[type=checkbox]')];
const rejectedNumbersInput = faultsForm.elements.rejectedNumbers;

pollValue(
  () => sendRequest('GET', '/dev/clock'),
  ({ now }) => {
    const format = { dateStyle: 'full', timeStyle: 'long' };
    document.querySelector('#server-time').textContent = new Date(now).toLocaleString([], format);
  },
);
addHandler(clockForm, 'submit', () =>
  sendRequest('PUT', '/dev/clock', { now: new Date(clockForm.elements.now.value) }),
);
addHandler(document.querySelector('#reset-clock'), 'click', () =>
  sendRequest('PUT', '/dev/clock', { now: null }),
);

pollValue(
  () => sendRequest('GET', '/dev/faults'),
  (faults) => {
    for (const checkbox of faultCheckboxes) {
      checkbox.checked = faults[checkbox.name];
    }
    rejectedNumbersInput.value = faults.rejectedNumbers.join(', ');
  },
);

function saveFaults() {
  return sendRequest('PUT', '/dev/faults', {
    ...Object.fromEntries(faultCheckboxes.map(({ name, checked }) => [name, checked])),
    rejectedNumbers: rejectedNumbersInput.value.split(/[\s,]+/).filter(Boolean),
  });
}
addHandler(faultsForm, 'change', saveFaults);
addHandler(faultsForm, 'submit', saveFaults);
