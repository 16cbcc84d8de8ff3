import { appendToDraft, getDraft, updateDraft } from '../../messaging/drafts';
import { deleteImages, usePickImages, type LocalImage } from '../../messaging/localImages';
import { MAX_IMAGE_COUNT } from '../../messaging/models';
import { useServices } from '../../services/useServices';
import { showErrorToast } from '../ui';
import { showImageSourceSheet } from './showImageSourceSheet';

export const IMAGE_LIMIT_TEXT = `A text holds up to ${MAX_IMAGE_COUNT} photos`;

/** Adds images to a draft and removes them. `picking` is the state of the latest addition. */
export function useDraftImages(draftKey: string) {
  const { files } = useServices();
  const picking = usePickImages((image) => appendToDraft(draftKey, { images: [image] }));

  function addImages() {
    const maxCount = MAX_IMAGE_COUNT - getDraft(draftKey).images.length;
    if (maxCount > 0) {
      showImageSourceSheet((source) => picking.mutate({ source, maxCount }));
    } else {
      showErrorToast(IMAGE_LIMIT_TEXT);
    }
  }

  function removeImage(image: LocalImage) {
    updateDraft(draftKey, { images: getDraft(draftKey).images.filter((other) => other !== image) });
    deleteImages(files, [image]);
  }

  return { picking, addImages, removeImage };
}
