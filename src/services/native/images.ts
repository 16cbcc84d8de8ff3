import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { ImageService } from '../images';

const JPEG_QUALITY = 0.8;

export const nativeImages: ImageService = {
  requestCameraAccess: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  async pickImages(source, maxCount) {
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          });
    // Android's fallback file picker ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount);
  },

  async encodeJpeg(uri, width) {
    const context = ImageManipulator.manipulate(uri);
    if (width) {
      context.resize({ width });
    }
    const image = await context.renderAsync();
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Both hold a decoded bitmap, which would otherwise stay in memory until garbage collection.
    context.release();
    image.release();
    return file;
  },
};
