import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAttachment, CUSTOMER_NUMBER } from '../../../dev/fakes/api/messaging';
import { renderConversation, typeMessage } from '../../../dev/testing/conversation';
import { PICKED_IMAGE, UPLOADED_ATTACHMENT } from '../../../dev/testing/imageServices';
import { pressButton } from '../../../dev/testing/press';
import { stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import { getErrorCodeText } from '../../api/errorTexts';
import { appendToDraft } from '../../messaging/drafts';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

async function addPhoto(source = 'Choose from library') {
  await pressButton('Add a photo');
  await pressButton(source);
}

async function waitForSharedFile(name: string) {
  await waitFor(() =>
    expect(app.services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name })),
  );
}

test('a photo is sent without a body', async () => {
  await renderConversation(app);
  await addPhoto();

  await pressButton('Send');

  await screen.findByText(/^Sent \d/);
  expect(app.records.messages).toMatchObject([{ body: '', attachments: [UPLOADED_ATTACHMENT] }]);
});

test('a merged draft with six photos cannot be sent', async () => {
  const images = Array.from({ length: 6 }, (_, index) => ({
    fileName: `${index}.jpg`,
    width: 1600,
    height: 1200,
  }));
  await renderConversation(app);

  act(() => appendToDraft(CUSTOMER_NUMBER, { images }));

  expect(await screen.findByText('A text holds up to 5 photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a photo shows its upload progress', async () => {
  app.services.uploads.uploadFile.mockImplementation(({ onProgress }) => {
    onProgress(0.4);
    return stallResponse();
  });
  await renderConversation(app);
  await addPhoto();

  await pressButton('Send');

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading photo', value: { now: 40 } }),
  ).toBeOnTheScreen();
});

test('a photo that the server refuses fails with the reason', async () => {
  const body = JSON.stringify({ code: 'image_too_large' });
  app.services.uploads.uploadFile.mockResolvedValue({ status: 413, body });
  await renderConversation(app);
  await addPhoto();

  await pressButton('Send');

  expect(await screen.findByText(getErrorCodeText('image_too_large'))).toBeOnTheScreen();
});

test('a corrupt photo shows an error and leaves the rest of the draft', async () => {
  app.services.images.pickImages.mockResolvedValue([PICKED_IMAGE, PICKED_IMAGE]);
  app.services.images.encodeJpeg.mockRejectedValueOnce(new Error('decoding failed'));
  await renderConversation(app);
  await typeMessage('Here it is');

  await addPhoto();

  await screen.findByText(getErrorCodeText('invalid_image'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Here it is');
  expect(screen.getAllByRole('button', { name: /Remove photo/ })).toHaveLength(1);
});

test('removing a photo from the draft deletes its file', async () => {
  await renderConversation(app);
  await addPhoto();

  await pressButton('Remove photo 1');

  expect(app.services.files.deleteFile).toHaveBeenCalledWith('encoded.jpg');
});

test('without camera access, the error opens Settings', async () => {
  app.services.images.requestCameraAccess.mockResolvedValue(false);
  await renderConversation(app);
  await addPhoto('Take a photo');

  await pressButton('Settings');

  expect(app.services.system.openSettings).toHaveBeenCalled();
});

test('the viewer shares a received photo', async () => {
  app.records.addMessage({ attachments: [buildAttachment()] });
  await renderConversation(app);
  await pressButton('Photo');

  await pressButton('Share');

  await waitForSharedFile('Photo.jpg');
});

test('an attachment that is not an image is offered as a file', async () => {
  const file = buildAttachment({ kind: 'file', fileName: 'Quote.pdf' });
  app.records.addMessage({ attachments: [file] });
  await renderConversation(app);

  await pressButton(/Quote\.pdf/);

  await waitForSharedFile('Quote.pdf');
});
