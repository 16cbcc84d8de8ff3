import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import type { ErrorCode } from '../../api/errors';
import { createAccountStore } from '../../lib/accountStore';
import type { FileService } from '../../services/files';
import { getDraft, hasContent, takeDraft, type Draft } from '../drafts';
import { deleteImages, type LocalImage } from '../localImages';

/** A change to `OutboxText` needs a new version and a `migrate` function. See docs/offline.md. */
const FORMAT_VERSION = 1;

/** A text that the server has not confirmed yet. */
export interface OutboxText {
  /** Becomes the message's ID, so a repeated request cannot send a second text. */
  id: string;
  remoteNumber: string;
  body: string;
  images: LocalImage[];
  /** The attachment IDs of the images that are already uploaded, in the order of `images`. */
  attachmentIds: string[];
  /** By the phone's clock. It is displayed, and never used for ordering. */
  createdAt: string;
  /** Why the text was refused. While it is set, the text waits for Retry. */
  errorCode: ErrorCode | null;
}

/** `texts` is in sending order. */
export const useOutboxStore = createAccountStore<{ texts: OutboxText[] }>(
  'outbox',
  { texts: [] },
  { version: FORMAT_VERSION },
);

export function isQueued(text: OutboxText): boolean {
  return text.errorCode === null;
}

export function enqueueText(remoteNumber: string, { body, images }: Draft): void {
  const text: OutboxText = {
    id: randomUUID(),
    remoteNumber,
    body: body.trim(),
    images,
    attachmentIds: [],
    createdAt: new Date().toISOString(),
    errorCode: null,
  };
  useOutboxStore.setState(({ texts }) => ({ texts: [...texts, text] }));
}

/** Moves a draft to the outbox. A second call finds the draft empty and does nothing. */
export function enqueueDraft(remoteNumber: string, draftKey = remoteNumber): void {
  const draft = getDraft(draftKey);
  if (hasContent(draft)) {
    // Writes reach the disk in order, so a crash between these two loses nothing.
    enqueueText(remoteNumber, draft);
    takeDraft(draftKey);
  }
}

export function updateOutboxText(id: string, changes: Partial<OutboxText>): void {
  useOutboxStore.setState(({ texts }) => ({
    texts: texts.map((text) => (text.id === id ? { ...text, ...changes } : text)),
  }));
}

/** Queues a text again. Its images are uploaded again, because unused uploads expire. */
export function retryOutboxText(id: string): void {
  updateOutboxText(id, { errorCode: null, attachmentIds: [] });
}

export async function removeOutboxText(files: FileService, { id, images }: OutboxText) {
  await useOutboxStore.setState(({ texts }) => ({ texts: texts.filter((text) => text.id !== id) }));
  await deleteImages(files, images);
}

/** Resolves once the outbox is on disk. */
export async function flushOutbox(): Promise<void> {
  await useOutboxStore.setState({});
}

export function useOutboxTexts(remoteNumber: string): OutboxText[] {
  return useOutboxStore(
    useShallow(({ texts }) => texts.filter((text) => text.remoteNumber === remoteNumber)),
  );
}

/** Counts the texts that exist only on this phone, including refused ones. */
export function useQueuedTextCount(): number {
  return useOutboxStore(({ texts }) => texts.length);
}
