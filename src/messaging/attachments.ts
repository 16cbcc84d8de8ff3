import type { Attachment } from './models';
import type { SharedMedia } from './useShareMedia';

/** The phone opens a file by its extension, which for these types is not the MIME subtype. */
const FILE_EXTENSIONS: Record<string, string> = {
  'application/octet-stream': 'bin',
  'audio/mpeg': 'mp3',
  'image/jpeg': 'jpg',
  'text/calendar': 'ics',
  'text/plain': 'txt',
  'text/vcard': 'vcf',
  'text/x-vcard': 'vcf',
  'video/3gpp': '3gp',
  'video/quicktime': 'mov',
};

export function isImage(attachment: Attachment): boolean {
  return attachment.kind === 'image';
}

export function getAspectRatio({ width, height }: Pick<Attachment, 'width' | 'height'>): number {
  return width && height ? width / height : 1;
}

/** The sender's file name, or one derived from the content type. */
export function getFileName(attachment: Attachment): string {
  const { fileName, contentType } = attachment;
  const extension = FILE_EXTENSIONS[contentType] ?? contentType.replace(/^.*\W/, '');
  return fileName ?? `${isImage(attachment) ? 'Photo' : 'Attachment'}.${extension}`;
}

export function toSharedMedia(attachment: Attachment): SharedMedia {
  return { path: attachment.url, name: getFileName(attachment), mimeType: attachment.contentType };
}

/** "48 KB", "1.2 MB". */
export function formatByteSize(byteSize: number): string {
  const kilobyteCount = Math.ceil(byteSize / 1000);
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${(kilobyteCount / 1000).toFixed(1)} MB`;
}
