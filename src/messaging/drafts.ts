import { createAccountStore } from '../lib/accountStore';
import { countCodePoints } from '../lib/textLength';
import type { LocalImage } from './localImages';
import { MAX_BODY_LENGTH, MAX_IMAGE_COUNT } from './models';

export interface Draft {
  body: string;
  images: LocalImage[];
}

/** The key of the New text screen's draft. Every other key is a remote number. */
export const NEW_TEXT_DRAFT_KEY = '';

const EMPTY_DRAFT: Draft = { body: '', images: [] };

export const useDraftStore = createAccountStore<{ drafts: (Draft & { key: string })[] }>('drafts', {
  drafts: [],
});

function selectDraft({ drafts }: ReturnType<typeof useDraftStore.getState>, key: string): Draft {
  return drafts.find((draft) => draft.key === key) ?? EMPTY_DRAFT;
}

export function useDraft(key: string): Draft {
  return useDraftStore((state) => selectDraft(state, key));
}

export function getDraft(key: string): Draft {
  return selectDraft(useDraftStore.getState(), key);
}

export function hasContent({ body, images }: Draft): boolean {
  return body.trim() !== '' || images.length > 0;
}

export function measureDraft({ body, images }: Draft) {
  const bodyLength = countCodePoints(body.trim());
  return {
    bodyLength,
    isTooLong: bodyLength > MAX_BODY_LENGTH,
    // New text adds its photos to the recipient's earlier draft.
    hasTooManyImages: images.length > MAX_IMAGE_COUNT,
  };
}

export function updateDraft(key: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(key), ...changes, key };
  const otherDrafts = useDraftStore.getState().drafts.filter((other) => other.key !== key);
  const isEmpty = draft.body === '' && draft.images.length === 0;
  useDraftStore.setState({ drafts: isEmpty ? otherDrafts : [draft, ...otherDrafts] });
}

/** Adds to the end of a draft, with a space between the two bodies. */
export function appendToDraft(key: string, { body = '', images = [] }: Partial<Draft>): void {
  const draft = getDraft(key);
  const separator = body !== '' && /\S$/.test(draft.body) ? ' ' : '';
  updateDraft(key, { body: draft.body + separator + body, images: [...draft.images, ...images] });
}

/** Empties a draft and returns what it held. The caller takes over its image files. */
export function takeDraft(key: string): Draft {
  const { body, images } = getDraft(key);
  updateDraft(key, EMPTY_DRAFT);
  return { body, images };
}
