import { PICKED_IMAGE } from '../../dev/testing/imageServices';
import { createTestApp } from '../../dev/testing/testApp';
import { importImage } from './localImages';

test.each([
  { width: 4032, height: 3024, expectedWidth: 1600 },
  { width: 3024, height: 4032, expectedWidth: 1200 },
  { width: 800, height: 600, expectedWidth: undefined },
])(
  'a $width×$height image is encoded at width $expectedWidth',
  async ({ expectedWidth, ...size }) => {
    const { services } = createTestApp();

    await importImage(services, { ...PICKED_IMAGE, ...size }, 'user-1');

    expect(services.images.encodeJpeg).toHaveBeenCalledWith(PICKED_IMAGE.uri, expectedWidth);
  },
);

test('an image with huge dimensions is refused without being decoded', async () => {
  const { services } = createTestApp();

  await expect(
    importImage(services, { ...PICKED_IMAGE, width: 30_000, height: 30_000 }, 'user-1'),
  ).rejects.toMatchObject({ code: 'image_dimensions_too_large' });
  expect(services.images.encodeJpeg).not.toHaveBeenCalled();
});

test('an image above 5 MB after compression is refused', async () => {
  const { services } = createTestApp();
  services.files.readFile.mockResolvedValue(new Blob([new ArrayBuffer(5_000_001)]));

  await expect(importImage(services, PICKED_IMAGE, 'user-1')).rejects.toMatchObject({
    code: 'image_too_large',
  });
});
