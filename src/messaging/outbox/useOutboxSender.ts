import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';

import { getData, type ApiClient } from '../../api/client';
import { useServerEvent } from '../../api/events';
import { useApi } from '../../api/useApi';
import { playHaptic } from '../../lib/haptics';
import { useServices } from '../../services/useServices';
import type { LocalImage } from '../localImages';
import type { Message } from '../models';
import { getThreadQueryOptions, storeThread } from '../threadCache';
import { addTimelineMessage, getTimelineQueryOptions } from '../timelineCache';
import { useUploadImage } from '../useUploadImage';
import { startOutboxSender, type OutboxSender } from './sender';

const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

function setUploadProgress({ fileName }: LocalImage, progress: number | undefined) {
  useUploadProgressStore.setState({ [fileName]: progress });
}

/** Returns a value from 0 to 1 while `image` is being uploaded, otherwise undefined. */
export function useUploadProgress(image: LocalImage | undefined): number | undefined {
  return useUploadProgressStore((progressByFile) => image && progressByFile[image.fileName]);
}

/** Caches an accepted message before it leaves the outbox, so that its bubble never disappears. */
async function cacheAcceptedMessage(api: ApiClient, queryClient: QueryClient, message: Message) {
  const timelineOptions = getTimelineQueryOptions(api, message.threadId);
  // Without its timeline, a conversation shows the message as its thread's `lastMessage`.
  await queryClient.ensureInfiniteQueryData(timelineOptions).catch(() => undefined);
  const { lastMessage, ...thread } = await queryClient.ensureQueryData(
    getThreadQueryOptions(api, queryClient, message.remoteNumber),
  );
  addTimelineMessage(queryClient, message);
  // An event may already have delivered a later state of the thread.
  if (!lastMessage || Date.parse(lastMessage.at) < Date.parse(message.at)) {
    storeThread(queryClient, { ...thread, lastMessage: message, needsReply: false });
  }
}

/** Sends the signed-in account's outbox. Mount it once. */
export function useOutboxSender(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { files } = useServices();
  const uploadImage = useUploadImage();
  const senderRef = useRef<OutboxSender>(null);

  useEffect(() => {
    const sender = startOutboxSender({
      files,
      async uploadImage(image) {
        setUploadProgress(image, 0);
        try {
          return (await uploadImage(image, (progress) => setUploadProgress(image, progress))).id;
        } finally {
          setUploadProgress(image, undefined);
        }
      },
      async submitText({ id, remoteNumber, body, attachmentIds }) {
        const message = await getData(
          api.POST('/messages', { body: { id, remoteNumber, body, attachmentIds } }),
        );
        await cacheAcceptedMessage(api, queryClient, message);
      },
      onRefused: () => playHaptic('error'),
    });
    senderRef.current = sender;
    return sender.stop;
  }, [api, queryClient, files, uploadImage]);

  useServerEvent('ready', () => senderRef.current?.sendQueuedTexts());
}
