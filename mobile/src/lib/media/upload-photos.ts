import { differenceInDays } from 'date-fns/differenceInDays';

import { getErrorMessage } from '@/lib/api/errors';
import { client } from '@/lib/api/generated/client.gen';
import type { UploadImageData } from '@/lib/api/generated/types.gen';
import { zUploadResult } from '@/lib/api/generated/zod.gen';
import { isMediaPath } from '@/lib/api/media-url';
import { getDependencies } from '@/lib/dependencies';

import { setUpload, useUploadStore } from './upload-store';

// The server deletes an upload that is still unattached after 7 days.
const UPLOAD_REUSE_DAYS = 6;
// Enough for a photo of 1 MB at 50 kbit/s. The client's default would need 530 kbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;

let uploadQueue: Promise<unknown> = Promise.resolve();

function findReusableUrl(fileName: string): string | undefined {
  const upload = useUploadStore.getState().uploadsByFileName[fileName];
  if (upload?.status !== 'uploaded') return undefined;
  const ageInDays = differenceInDays(Date.now(), upload.uploadedAt);
  return ageInDays < UPLOAD_REUSE_DAYS ? upload.url : undefined;
}

async function sendFile(fileName: string): Promise<string> {
  try {
    // The generated uploadImage would serialize React Native's file descriptor as JSON.
    const { data } = await client.post({
      url: '/media' satisfies UploadImageData['url'],
      body: await getDependencies().photoStorage.buildUploadBody(fileName),
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) =>
        setUpload(fileName, { status: 'uploading', progress }),
    });
    const { url } = zUploadResult.parse(data);
    setUpload(fileName, { status: 'uploaded', url, uploadedAt: Date.now() });
    return url;
  } catch (error) {
    setUpload(fileName, { status: 'failed', message: getErrorMessage(error) });
    throw error;
  }
}

/** Resolves to the photo's media URL, and uploads it first if necessary, one file at a time. */
export async function uploadPhoto(photo: string): Promise<string> {
  const url = isMediaPath(photo) ? photo : findReusableUrl(photo);
  if (url) return url;
  setUpload(photo, { status: 'uploading', progress: 0 });
  // An earlier entry in the queue may upload the same file.
  const result = uploadQueue.then(() => findReusableUrl(photo) ?? sendFile(photo));
  uploadQueue = result.catch(() => undefined);
  return result;
}

/** Rejects if any upload fails, so that a form is never sent with a photo missing. */
export function uploadPhotos(photos: string[]): Promise<string[]> {
  return Promise.all(photos.map(uploadPhoto));
}

/** Uploads in the background. A failure is recorded in the upload store for the field to show. */
export function startUpload(photo: string): void {
  uploadPhoto(photo).catch(() => undefined);
}
