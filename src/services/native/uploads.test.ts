import { File, UploadType } from 'expo-file-system';

import type { UploadRequest } from '../uploads';
import { nativeUploads } from './uploads';

const RESULT = { status: 200, body: '{}', headers: {} };
const REQUEST: UploadRequest = {
  url: 'http://localhost/attachments',
  headers: { Authorization: 'Bearer token' },
  fileUri: 'file:///photo.jpg',
  fieldName: 'file',
  mimeType: 'image/jpeg',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

const upload = jest.spyOn(File.prototype, 'upload');

test('the file is posted as a multipart form with the request’s headers', async () => {
  upload.mockResolvedValue(RESULT);

  await nativeUploads.uploadFile(REQUEST);

  expect(upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: REQUEST.headers,
    }),
  );
});

test('progress is reported as a fraction', async () => {
  upload.mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 250, totalBytes: 1000 });
    return RESULT;
  });

  await nativeUploads.uploadFile(REQUEST);

  expect(REQUEST.onProgress).toHaveBeenCalledWith(0.25);
});
