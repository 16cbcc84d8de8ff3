import type { ImageService } from '../../src/services/images';
import type { UploadService } from '../../src/services/uploads';
import { buildAttachment } from '../fakes/api/messaging';

export const PICKED_IMAGE = { uri: 'file:///picked.heic', width: 4032, height: 3024 };
export const UPLOADED_ATTACHMENT = buildAttachment({ id: 'attachment-1' });

/** The picker returns one photo, and its upload succeeds. */
export function createImageServices() {
  const images: jest.Mocked<ImageService> = {
    requestCameraAccess: jest.fn().mockResolvedValue(true),
    pickImages: jest.fn().mockResolvedValue([PICKED_IMAGE]),
    encodeJpeg: jest.fn().mockResolvedValue({ uri: 'encoded.jpg', width: 1600, height: 1200 }),
  };
  const uploads: jest.Mocked<UploadService> = {
    uploadFile: jest
      .fn()
      .mockResolvedValue({ status: 200, body: JSON.stringify(UPLOADED_ATTACHMENT) }),
  };
  return { images, uploads };
}
