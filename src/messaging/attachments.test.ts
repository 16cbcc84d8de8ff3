import { buildAttachment } from '../../dev/fakes/api/messaging';
import { formatByteSize, getFileName } from './attachments';

test.each([
  ['text/x-vcard', 'Attachment.vcf'],
  ['application/pdf', 'Attachment.pdf'],
])('an unnamed file of type %s is named %s', (contentType, expectedName) => {
  expect(getFileName(buildAttachment({ kind: 'file', contentType }))).toBe(expectedName);
});

test.each([
  [12, '1 KB'],
  [999_000, '999 KB'],
  [1_240_000, '1.2 MB'],
])('%i bytes are %s', (byteSize, expectedText) => {
  expect(formatByteSize(byteSize)).toBe(expectedText);
});
