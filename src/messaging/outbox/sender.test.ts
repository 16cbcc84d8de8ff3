import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createTestApp } from '../../../dev/testing/testApp';
import { ApiError, NetworkError, type ErrorCode } from '../../api/errors';
import { loadAccountStores } from '../../lib/accountStore';
import { ImageError, type LocalImage } from '../localImages';
import { startOutboxSender, type OutboxSender } from './sender';
import {
  enqueueText,
  removeOutboxText,
  retryOutboxText,
  useOutboxStore,
  type OutboxText,
} from './store';

const STORAGE_KEY = 'accounts/user-1/outbox';
const MARIA = '+14155550118';
const TOM = '+14155550125';
const FIRST_IMAGE = { fileName: 'first.jpg', width: 1600, height: 1200 };
const SECOND_IMAGE = { ...FIRST_IMAGE, fileName: 'second.jpg' };
const NETWORK_ERROR = new NetworkError(null);

const { files } = createTestApp().services;
const submitText = jest.fn<Promise<void>, [OutboxText]>();
const uploadImage = jest.fn<Promise<string>, [LocalImage]>();
let sender: OutboxSender;

function buildApiError(status: number, code: ErrorCode) {
  return new ApiError(status, { code, message: code });
}

async function startSession(userId = 'user-1') {
  await loadAccountStores(userId);
  sender = startOutboxSender({ files, submitText, uploadImage, onRefused: () => {} });
}

async function restartSession(userId?: string) {
  sender.stop();
  await startSession(userId);
}

function enqueueBody(body: string, remoteNumber = MARIA) {
  enqueueText(remoteNumber, { body, images: [] });
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getOutboxTexts = () => useOutboxStore.getState().texts;
const listSubmittedBodies = () => submitText.mock.calls.map(([text]) => text.body);

beforeEach(async () => {
  jest.useFakeTimers();
  submitText.mockReset().mockResolvedValue();
  uploadImage.mockReset().mockImplementation(async ({ fileName }) => `id-of-${fileName}`);
  await startSession();
});

afterEach(() => {
  sender.stop();
  jest.useRealTimers();
});

describe('order', () => {
  test('a text is stored before its first request', async () => {
    let storedOutbox: string | null = null;
    submitText.mockImplementation(async () => {
      storedOutbox = await AsyncStorage.getItem(STORAGE_KEY);
    });

    enqueueBody('On my way');
    await flushPromises();

    expect(storedOutbox).toContain('On my way');
  });

  test('texts queued offline are sent once each, in order, after two reconnections', async () => {
    onlineManager.setOnline(false);
    ['one', 'two', 'three'].forEach((body) => enqueueBody(body));

    [true, false, true].forEach((isOnline) => onlineManager.setOnline(isOnline));
    await flushPromises();

    expect(listSubmittedBodies()).toEqual(['one', 'two', 'three']);
    expect(getOutboxTexts()).toEqual([]);
  });

  test('a pending request delays later texts to its own number only', async () => {
    submitText.mockReturnValueOnce(new Promise(() => {}));

    enqueueBody('pending');
    enqueueBody('same number');
    enqueueBody('other number', TOM);
    await flushPromises();

    expect(listSubmittedBodies()).toEqual(['pending', 'other number']);
  });
});

describe('temporary failures', () => {
  test.each([
    ['a lost response', NETWORK_ERROR],
    ['status 503', buildApiError(503, 'service_unavailable')],
    ['status 401', buildApiError(401, 'unauthorized')],
    ['a rate limit', buildApiError(429, 'rate_limited')],
    ['a proxy’s error page', new ApiError(403)],
  ])('after %s the text is repeated with the same ID', async (_condition, error) => {
    submitText.mockRejectedValueOnce(error);

    enqueueBody('On my way');
    const [text] = getOutboxTexts();
    await jest.advanceTimersByTimeAsync(1000);

    expect(submitText.mock.calls).toEqual([[text], [text]]);
  });

  test('the retry delay doubles', async () => {
    submitText.mockRejectedValue(NETWORK_ERROR);

    enqueueBody('On my way');
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(submitText).toHaveBeenCalledTimes(4);
  });

  test('a later text never overtakes one that keeps failing', async () => {
    submitText.mockRejectedValue(NETWORK_ERROR);

    enqueueBody('one');
    enqueueBody('two');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listSubmittedBodies()).not.toContain('two');
  });
});

describe('a refused text', () => {
  beforeEach(async () => {
    submitText.mockRejectedValueOnce(buildApiError(429, 'daily_limit_reached'));
    enqueueBody('refused');
    await flushPromises();
  });

  test('stays in the outbox with its error code', () => {
    expect(getOutboxTexts()).toMatchObject([{ errorCode: 'daily_limit_reached' }]);
  });

  test('is not repeated after a restart', async () => {
    await restartSession();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(submitText).toHaveBeenCalledTimes(1);
  });

  test('does not hold back later texts', async () => {
    enqueueBody('later');
    await flushPromises();

    expect(listSubmittedBodies()).toEqual(['refused', 'later']);
  });

  test('is sent on Retry', async () => {
    getOutboxTexts().forEach(({ id }) => retryOutboxText(id));
    await flushPromises();

    expect(listSubmittedBodies()).toEqual(['refused', 'refused']);
  });
});

describe('images', () => {
  function enqueueImages() {
    enqueueText(MARIA, { body: '', images: [FIRST_IMAGE, SECOND_IMAGE] });
  }

  test('a retry uploads only the images that are missing', async () => {
    uploadImage.mockResolvedValueOnce('id-of-first.jpg').mockRejectedValueOnce(NETWORK_ERROR);

    enqueueImages();
    await jest.advanceTimersByTimeAsync(1000);

    expect(uploadImage.mock.calls.flat()).toEqual([FIRST_IMAGE, SECOND_IMAGE, SECOND_IMAGE]);
    expect(submitText.mock.calls.flat()).toMatchObject([
      { attachmentIds: ['id-of-first.jpg', 'id-of-second.jpg'] },
    ]);
  });

  test('the files of a sent text are deleted', async () => {
    enqueueImages();
    await flushPromises();

    expect(files.deleteFile.mock.calls.flat()).toEqual(['first.jpg', 'second.jpg']);
  });

  test('a text that is deleted during its upload is not sent', async () => {
    uploadImage.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 500, 'id')));
    enqueueImages();
    await flushPromises();

    getOutboxTexts().forEach((text) => removeOutboxText(files, text));
    await jest.advanceTimersByTimeAsync(5000);

    expect(submitText).not.toHaveBeenCalled();
  });

  test('a text whose file is missing is refused', async () => {
    uploadImage.mockRejectedValue(new ImageError('invalid_image'));

    enqueueImages();
    await flushPromises();

    expect(getOutboxTexts()).toMatchObject([{ errorCode: 'invalid_image' }]);
  });
});

describe('storage', () => {
  test('another account does not send the queued text', async () => {
    onlineManager.setOnline(false);
    enqueueBody('On my way');

    await restartSession('user-2');
    onlineManager.setOnline(true);
    await flushPromises();

    expect(submitText).not.toHaveBeenCalled();
  });

  // Phones hold this value across app updates. Add a case for a new version; never edit this one.
  test('an outbox in format version 1 is sent', async () => {
    const text = {
      id: '0b9f6c1e-5d55-4f0e-9a53-3a1c2f7e8d10',
      remoteNumber: '+14155550118',
      body: 'On my way',
      images: [{ fileName: 'first.jpg', width: 1600, height: 1200 }],
      attachmentIds: [],
      createdAt: '2026-03-09T17:00:00.000Z',
      errorCode: null,
    };
    await AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ state: { texts: [text] }, version: 1 }),
    );

    await restartSession();
    await flushPromises();

    expect(submitText).toHaveBeenCalledWith({ ...text, attachmentIds: ['id-of-first.jpg'] });
  });
});
