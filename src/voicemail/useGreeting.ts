import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getData, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { countCodePoints } from '../lib/textLength';
import type { FileService } from '../services/files';
import { useServices } from '../services/useServices';
import { pausePlayback } from './playback';

export type Greeting = Schemas['Greeting'];

export type GreetingDraft =
  { kind: 'default' } | { kind: 'recorded'; uri: string } | { kind: 'typed'; text: string };

export const MAX_GREETING_TEXT_LENGTH = 600;

export const GREETING_KIND_NAMES: Record<Greeting['kind'], string> = {
  default: 'Standard',
  recorded: 'Recorded',
  typed: 'Typed',
};

const GREETING_KEY = ['greeting'];
const SPOKEN_WORDS_PER_SECOND = 2.5;

export function isGreetingTextTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_GREETING_TEXT_LENGTH;
}

export function estimateSpeechSeconds(text: string): number {
  return Math.ceil((text.match(/\S+/g)?.length ?? 0) / SPOKEN_WORDS_PER_SECOND);
}

export function useGreeting() {
  const api = useApi();
  return useQuery({ queryKey: GREETING_KEY, queryFn: () => getData(api.GET('/greeting')) });
}

async function saveGreeting(api: ApiClient, files: FileService, draft: GreetingDraft) {
  switch (draft.kind) {
    case 'default':
      return getData(api.DELETE('/greeting'));
    case 'typed':
      return getData(api.PUT('/greeting/text', { body: { text: draft.text } }));
    case 'recorded': {
      const form = new FormData();
      form.append('file', await files.readFile(draft.uri));
      return getData(
        api.PUT('/greeting/recording', { body: { file: draft.uri }, bodySerializer: () => form }),
      );
    }
  }
}

export function useSaveGreeting() {
  const api = useApi();
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft: GreetingDraft) => saveGreeting(api, files, draft),
    onMutate: pausePlayback,
    onSuccess: (greeting) => queryClient.setQueryData(GREETING_KEY, greeting),
  });
}

/** Has the server speak a text without changing the greeting. */
export function usePreviewGreeting() {
  const api = useApi();
  return useMutation({
    mutationFn: (text: string) => getData(api.POST('/greeting/preview', { body: { text } })),
  });
}
