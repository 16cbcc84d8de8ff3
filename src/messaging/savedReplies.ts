import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { getData } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { createTextSchema } from '../lib/textLength';
import { MAX_BODY_LENGTH } from './models';

export type SavedReply = Schemas['SavedReply'];

export const MAX_TITLE_LENGTH = 40;

const SAVED_REPLIES_QUERY_KEY = ['savedReplies'];

export const savedReplySchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a name'),
  body: createTextSchema(MAX_BODY_LENGTH).min(1, 'Enter the text to send'),
});

export function useSavedReplies() {
  const api = useApi();
  return useQuery({
    queryKey: SAVED_REPLIES_QUERY_KEY,
    queryFn: async () => (await getData(api.GET('/saved-replies'))).items,
  });
}

function useSavedReplyMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_REPLIES_QUERY_KEY }),
  });
}

/** Replaces the reply `id`, or creates one without it. */
export function useSaveReply(id: string | undefined) {
  const api = useApi();
  return useSavedReplyMutation((body: z.infer<typeof savedReplySchema>) =>
    id
      ? api.PUT('/saved-replies/{id}', { params: { path: { id } }, body })
      : api.POST('/saved-replies', { body }),
  );
}

export function useDeleteSavedReply() {
  const api = useApi();
  return useSavedReplyMutation((id: string) =>
    api.DELETE('/saved-replies/{id}', { params: { path: { id } } }),
  );
}
