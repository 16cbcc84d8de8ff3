import { findPhoneNumbersInText } from 'libphonenumber-js';
import { find as findUrls } from 'linkifyjs';

import { toCountryCode } from '../lib/phone';

export type LinkTarget = { url: string } | { phoneNumber: string };

export interface TextSegment {
  text: string;
  target?: LinkTarget;
}

interface Link {
  start: number;
  end: number;
  target: LinkTarget;
}

function findWebLinks(text: string): Link[] {
  return findUrls(text, 'url', { defaultProtocol: 'https' })
    .filter(({ href }) => /^https?:/i.test(href))
    .map(({ start, end, href }) => ({ start, end, target: { url: href } }));
}

function findPhoneLinks(text: string, country: string): Link[] {
  const defaultCountry = toCountryCode(country);
  return findPhoneNumbersInText(text, { defaultCountry }).map(({ startsAt, endsAt, number }) => ({
    start: startsAt,
    end: endsAt,
    target: { phoneNumber: number.number },
  }));
}

/** Splits `text` at its web addresses and phone numbers. The segments join to the same text. */
export function splitLinks(text: string, country: string): TextSegment[] {
  const links = [...findWebLinks(text), ...findPhoneLinks(text, country)];
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, target } of links.sort((first, second) => first.start - second.start)) {
    // Digits inside a web address are part of that address.
    if (start >= offset) {
      segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), target });
      offset = end;
    }
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
