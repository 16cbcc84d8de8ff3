import { readFile } from 'node:fs/promises';

import { getErrorCodeText } from '../../src/api/errorTexts';
import { CUSTOMER, expect, test } from '../support/messaging';
import { addCameraMetadata, buildJpeg } from '../support/photos';

test('a 7 MB camera photo is uploaded upright, below 5 MB and without metadata', async ({
  page,
  api,
  serverUrl,
  openApp,
  messagesPage,
}) => {
  const photo = addCameraMetadata(await buildJpeg(page, { width: 4032, height: 3024 }));
  expect(photo.length).toBeGreaterThan(7_000_000);
  await openApp();
  await messagesPage.startConversation();

  await messagesPage.attachPhoto(photo);
  await messagesPage.sendText('Here it is');
  await expect(messagesPage.getText(/^Delivered/)).toBeVisible();

  const { data: threads } = await api.GET('/threads');
  const attachment = threads?.items[0]?.lastMessage?.attachments[0];
  const content = await (await page.request.get(`${serverUrl}${attachment?.url}`)).body();
  expect(attachment).toMatchObject({ width: 1200, height: 1600, byteSize: content.length });
  expect(content.length).toBeLessThan(5_000_000);
  expect(content.includes('Exif\0\0')).toBe(false);
});

test('a corrupt photo shows an error and the draft stays', async ({ openApp, messagesPage }) => {
  await openApp();
  await messagesPage.startConversation();
  await messagesPage.composer.fill('Here it is');

  await messagesPage.attachPhoto(Buffer.from('not a JPEG'));

  await expect(messagesPage.getText(getErrorCodeText('invalid_image'))).toBeVisible();
  await expect(messagesPage.composer).toHaveValue('Here it is');
});

test.describe('a received photo and file', () => {
  test.beforeEach(async ({ openApp, messagesPage, receiveText }) => {
    await receiveText('It’s dripping again', { imageCount: 1, fileCount: 1 });
    await openApp();
    await messagesPage.getRow(CUSTOMER.formatted).click();
  });

  test('the thumbnail is drawn', async ({ messagesPage }) => {
    const image = messagesPage.getButton('Photo').locator('img');

    await expect
      .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
      .toBeGreaterThan(0);
  });

  test('a double tap zooms the viewer', async ({ page, messagesPage }) => {
    await messagesPage.getButton('Photo').click();
    const photo = page.getByRole('img', { name: 'Full-size photo' });
    const getWidth = async () => (await photo.boundingBox())?.width;
    await expect.poll(getWidth).toBe(390);

    await page.mouse.dblclick(195, 422);

    await expect.poll(getWidth).toBeGreaterThan(780);
  });

  test('the viewer shares the photo', async ({ page, messagesPage }) => {
    await messagesPage.getButton('Photo').click();
    const download = page.waitForEvent('download');

    await messagesPage.getButton('Share').click();

    expect((await download).suggestedFilename()).toBe('Photo.jpg');
  });

  test('the file is offered with its content', async ({ page }) => {
    const download = page.waitForEvent('download');

    await page.getByRole('button', { name: '.vcf' }).click();

    expect(await readFile(await (await download).path(), 'utf8')).toContain('BEGIN:VCARD');
  });
});
