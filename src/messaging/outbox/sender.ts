import { onlineManager } from '@tanstack/react-query';

import { ApiError, isTransientError, type ErrorCode } from '../../api/errors';
import { createKeyedRunner } from '../../lib/keyedRunner';
import type { FileService } from '../../services/files';
import { ImageError, type LocalImage } from '../localImages';
import {
  flushOutbox,
  isQueued,
  removeOutboxText,
  updateOutboxText,
  useOutboxStore,
  type OutboxText,
} from './store';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** These end without any change to the text: by signing in again, or by waiting. */
const TEMPORARY_ERROR_CODES: ErrorCode[] = ['unauthorized', 'rate_limited'];

export interface SenderOptions {
  files: FileService;
  /** Resolves to the attachment's ID. */
  uploadImage(image: LocalImage): Promise<string>;
  /** Must be idempotent: after a lost response it is called again with the same text. */
  submitText(text: OutboxText): Promise<void>;
  onRefused(): void;
}

/** Returns the reason when repeating the request cannot succeed, otherwise null. */
function getRefusalCode(error: unknown): ErrorCode | null {
  if (error instanceof ImageError) {
    return 'invalid_image';
  }
  if (!(error instanceof ApiError) || !error.code || isTransientError(error)) {
    return null;
  }
  return TEMPORARY_ERROR_CODES.includes(error.code) ? null : error.code;
}

/** Sends the outbox until `stop` is called: in order for each number, and numbers in parallel. */
export function startOutboxSender({ files, uploadImage, submitText, onRefused }: SenderOptions) {
  let isStopped = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function listSendableTexts(): OutboxText[] {
    const canSend = !isStopped && onlineManager.isOnline();
    return canSend ? useOutboxStore.getState().texts.filter(isQueued) : [];
  }

  async function sendText(text: OutboxText) {
    await flushOutbox();
    let { attachmentIds } = text;
    for (const image of text.images.slice(attachmentIds.length)) {
      attachmentIds = [...attachmentIds, await uploadImage(image)];
      updateOutboxText(text.id, { attachmentIds });
    }
    // The owner can delete the text during an upload.
    if (listSendableTexts().some(({ id }) => id === text.id)) {
      await submitText({ ...text, attachmentIds });
      await removeOutboxText(files, text);
      retryDelayMs = MIN_RETRY_DELAY_MS;
    }
  }

  function scheduleRetry() {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(sendQueuedTexts, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function handleFailure(text: OutboxText, error: unknown) {
    if (isStopped) {
      return;
    }
    const errorCode = getRefusalCode(error);
    if (errorCode) {
      updateOutboxText(text.id, { errorCode });
      onRefused();
    } else {
      scheduleRetry();
    }
  }

  // Sending or refusing a text changes the store, which starts the number's next text.
  const sendFirstText = createKeyedRunner(async (remoteNumber) => {
    const text = listSendableTexts().find((queued) => queued.remoteNumber === remoteNumber);
    if (text) {
      await sendText(text).catch((error) => handleFailure(text, error));
    }
  });

  function sendQueuedTexts() {
    const remoteNumbers = new Set(listSendableTexts().map((text) => text.remoteNumber));
    remoteNumbers.forEach((remoteNumber) => sendFirstText(remoteNumber));
  }

  const unsubscribers = [
    onlineManager.subscribe(sendQueuedTexts),
    useOutboxStore.subscribe((state, previousState) => {
      if (state.texts !== previousState.texts) {
        sendQueuedTexts();
      }
    }),
  ];
  sendQueuedTexts();

  return {
    /** Tries at once, without waiting for the retry delay. */
    sendQueuedTexts,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export type OutboxSender = ReturnType<typeof startOutboxSender>;
