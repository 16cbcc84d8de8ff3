import { createElement, pollValue, sendRequest } from './page.js';

function renderMail({ to, subject, body }) {
  return createElement(
    'li',
    {},
    createElement('strong', {}, subject),
    createElement('p', { className: 'muted' }, `To ${to}`),
    createElement('p', { className: 'mail-body' }, body),
  );
}

pollValue(
  () => sendRequest('GET', '/dev/mail'),
  ({ items }) => document.querySelector('#mail .log').replaceChildren(...items.map(renderMail)),
);
