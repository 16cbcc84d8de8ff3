import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { deleteImages, usePickImages, type LocalImage } from '../messaging/localImages';
import type { Attachment } from '../messaging/models';
import { useUploadImage } from '../messaging/useUploadImage';
import type { ImageSource } from '../services/images';
import { useServices } from '../services/useServices';

/** Picks, compresses and uploads one image. `progress` runs from 0 to 1. */
export function useCampaignImage(onUploaded: (attachment: Attachment) => void) {
  const { files } = useServices();
  const uploadImage = useUploadImage();
  const [progress, setProgress] = useState(0);
  const uploading = useMutation({
    mutationFn: (image: LocalImage) => uploadImage(image, setProgress),
    onSuccess: (attachment) => onUploaded(attachment),
    onSettled: (_attachment, _error, image) => deleteImages(files, [image]),
  });
  const picking = usePickImages(uploading.mutate);

  function clearError() {
    picking.reset();
    uploading.reset();
  }

  function pickImage(source: ImageSource) {
    clearError();
    setProgress(0);
    picking.mutate({ source, maxCount: 1 });
  }

  return {
    pickImage,
    progress,
    isPending: picking.isPending || uploading.isPending,
    error: picking.error ?? uploading.error,
    clearError,
  };
}

export type ImageUpload = ReturnType<typeof useCampaignImage>;
