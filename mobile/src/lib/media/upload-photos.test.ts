import { subDays } from 'date-fns/subDays';

import { configureApiClient } from '@/lib/api/configure-client';
import { listPets } from '@/lib/api/generated/sdk.gen';
import { getRequests, mockApi, mockNetworkError } from '@/test-support/mock-api';

import { uploadPhoto, uploadPhotos } from './upload-photos';
import { setUpload, useUploadStore } from './upload-store';

jest.useFakeTimers({ advanceTimers: true });

beforeEach(() => {
  useUploadStore.setState({ uploadsByFileName: {} });
  mockApi('POST /media', async () => {
    await new Promise((resolve) => setTimeout(resolve));
    // Concurrent uploads would all read the same request count.
    return { url: `/media/${getRequests('POST /media').length}.jpg` };
  });
});

it('uploads files one at a time and keeps attached photos', async () => {
  const urls = await uploadPhotos(['a.jpg', '/media/attached.jpg', 'b.jpg']);

  expect(urls).toEqual(['/media/1.jpg', '/media/attached.jpg', '/media/2.jpg']);
});

it('uploads a file once when the form is submitted during its upload', async () => {
  await Promise.all([uploadPhoto('a.jpg'), uploadPhoto('a.jpg')]);

  expect(getRequests('POST /media')).toHaveLength(1);
});

it.each([
  [5, '/media/earlier.jpg'],
  [6, '/media/1.jpg'],
])('for an upload that is %i days old, returns %s', async (dayCount, expectedUrl) => {
  const uploadedAt = subDays(new Date(), dayCount).getTime();
  setUpload('a.jpg', { status: 'uploaded', url: '/media/earlier.jpg', uploadedAt });

  expect(await uploadPhoto('a.jpg')).toBe(expectedUrl);
});

it('rejects when one upload fails', async () => {
  mockNetworkError('POST /media');

  await expect(uploadPhotos(['/media/attached.jpg', 'a.jpg'])).rejects.toThrow('Network Error');
});

it('allows an upload 3 minutes', async () => {
  await uploadPhoto('a.jpg');

  expect(getRequests('POST /media')).toMatchObject([{ timeoutMs: 180_000 }]);
});

it('keeps the 15-second timeout of later requests', async () => {
  configureApiClient('http://127.0.0.1');
  mockApi('GET /pets', { items: [] });

  await uploadPhoto('a.jpg');
  await listPets();

  expect(getRequests('GET /pets')).toMatchObject([{ timeoutMs: 15_000 }]);
});
