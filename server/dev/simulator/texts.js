// The customer's phone: what the carrier accepted for it, and what this page has sent.

import { addHandler, createElement, pollValue, sendRequest } from './page.js';
import { getCustomerNumber, getSelectedLine } from './parties.js';

const log = document.querySelector('#texts .log');
const form = document.querySelector('#text-form');
const sentTexts = [];

async function loadConversation() {
  const lineNumber = getSelectedLine()?.e164;
  const customerNumber = getCustomerNumber();
  if (!lineNumber) {
    return [];
  }
  const query = new URLSearchParams({ from: lineNumber, to: customerNumber });
  const { items: receivedTexts } = await sendRequest('GET', `/dev/messages?${query}`);
  return sentTexts
    .filter(({ from, to }) => from === customerNumber && to === lineNumber)
    .concat(receivedTexts)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

function renderText({ from, body, attachmentLabel, mediaUrls = [] }) {
  return createElement(
    'li',
    { className: from ? 'sent' : 'received' },
    ...mediaUrls.map((src) => createElement('img', { src, alt: 'Picture' })),
    [attachmentLabel, body].filter(Boolean).join(' · '),
  );
}

function renderConversation(texts) {
  log.replaceChildren(...texts.map(renderText));
  log.scrollTop = log.scrollHeight;
}

async function sendText() {
  const { body, attachmentLabel } = Object.fromEntries(new FormData(form));
  if (!body && !attachmentLabel) {
    return;
  }
  const text = { from: getCustomerNumber(), to: getSelectedLine()?.e164, body };
  const { now } = await sendRequest('GET', '/dev/clock');
  await sendRequest('POST', '/dev/messages', {
    ...text,
    imageCount: attachmentLabel === 'Picture' ? 1 : 0,
    fileCount: attachmentLabel === 'Contact card' ? 1 : 0,
  });
  sentTexts.push({ ...text, attachmentLabel, at: now });
  form.reset();
  renderConversation(await loadConversation());
}

addHandler(form, 'submit', sendText);
pollValue(loadConversation, renderConversation);
