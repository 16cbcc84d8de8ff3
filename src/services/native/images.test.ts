import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativeImages } from './images';

jest.mock('expo-image-picker');

const ASSET = { uri: 'file:///picked.heic', width: 4032, height: 3024 };

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
}));

test('a cancelled picker returns no images', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImages.pickImages('camera', 5)).toEqual([]);
});

test('a picker that ignores selectionLimit is cut to maxCount', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [ASSET, ASSET, ASSET] });

  expect(await nativeImages.pickImages('library', 2)).toEqual([ASSET, ASSET]);
});

test('a HEIC image is resized and saved as JPEG', async () => {
  await nativeImages.encodeJpeg(ASSET.uri, 1600);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(ASSET.uri);
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1600 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('an image is not resized without a width', async () => {
  await nativeImages.encodeJpeg(ASSET.uri);

  expect(mockContext.resize).not.toHaveBeenCalled();
});
