import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../account/useAccount';
import { getErrorCodeText, getErrorText } from '../api/errorTexts';
import type { FileService } from '../services/files';
import type { ImageFile, ImageSize, ImageSource } from '../services/images';
import type { Services } from '../services/services';
import { useServices } from '../services/useServices';

const MAX_EDGE_LENGTH = 1600;
const MAX_BYTE_SIZE = 5_000_000;
/** Decoding takes 4 bytes a pixel. This admits a 64-megapixel camera. */
const MAX_SOURCE_PIXEL_COUNT = 70_000_000;

/** A compressed JPEG in the account's persistent files. */
export interface LocalImage extends ImageSize {
  fileName: string;
}

export type ImageErrorCode =
  'invalid_image' | 'image_too_large' | 'image_dimensions_too_large' | 'camera_denied';

export class ImageError extends Error {
  constructor(readonly code: ImageErrorCode) {
    super(`image is unusable: ${code}`);
    this.name = 'ImageError';
  }
}

/** Returns the sentence that the owner sees when picking or uploading an image fails. */
export function getImageErrorText(error: unknown): string {
  if (!(error instanceof ImageError)) {
    return getErrorText(error);
  }
  return error.code === 'camera_denied'
    ? 'Camera access is off. Allow it in Settings.'
    : getErrorCodeText(error.code);
}

type ImageServices = Pick<Services, 'images' | 'files'>;

/** Compresses a picked image and moves it to the persistent storage of `userId`. */
export async function importImage(
  { images, files }: ImageServices,
  source: ImageFile,
  userId: string,
): Promise<LocalImage> {
  if (source.width * source.height > MAX_SOURCE_PIXEL_COUNT) {
    throw new ImageError('image_dimensions_too_large');
  }
  const scale = MAX_EDGE_LENGTH / Math.max(source.width, source.height);
  const { uri, width, height } = await images
    .encodeJpeg(source.uri, scale < 1 ? Math.max(1, Math.round(source.width * scale)) : undefined)
    .catch(() => Promise.reject(new ImageError('invalid_image')));
  if ((await files.readFile(uri)).size > MAX_BYTE_SIZE) {
    throw new ImageError('image_too_large');
  }
  return { fileName: await files.persistFile(uri, userId), width, height };
}

export async function deleteImages(files: FileService, images: LocalImage[]): Promise<void> {
  await Promise.all(images.map(({ fileName }) => files.deleteFile(fileName)));
}

/**
 * Opens the photo library or the camera, and calls `onImage` for each image once it is compressed.
 * The caller owns the files: see `deleteImages`.
 */
export function usePickImages(onImage: (image: LocalImage) => void) {
  const services = useServices();
  const { user } = useAccount();
  return useMutation({
    async mutationFn({ source, maxCount }: { source: ImageSource; maxCount: number }) {
      if (source === 'camera' && !(await services.images.requestCameraAccess())) {
        throw new ImageError('camera_denied');
      }
      // One at a time, to bound memory. An unusable image does not stop the others.
      const errors: unknown[] = [];
      for (const file of await services.images.pickImages(source, maxCount)) {
        await importImage(services, file, user.id).then(onImage, (error) => errors.push(error));
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    },
  });
}
