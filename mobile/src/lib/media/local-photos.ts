import { randomUUID } from 'expo-crypto';

import { getThumbnailUrl, isMediaPath } from '@/lib/api/media-url';
import { getDependencies } from '@/lib/dependencies';
import { useDraftStore } from '@/lib/drafts/draft-store';

import { setUpload } from './upload-store';

// In a form, a photo is a string: the API's media URL, or the file name of a picked photo.

/** Moves a picked photo out of the cache directory, and returns its file name. */
export async function savePickedPhoto(temporaryUri: string): Promise<string> {
  const fileName = `${randomUUID()}.jpg`;
  await getDependencies().photoStorage.saveFile(fileName, temporaryUri);
  return fileName;
}

export function getPreviewUri(photo: string): string {
  return isMediaPath(photo)
    ? getThumbnailUrl(photo)
    : getDependencies().photoStorage.getFileUri(photo);
}

/** Deletes the files that no draft refers to. Call it only while no form is open. */
export function deleteUnusedPhotos(): void {
  const { photoStorage } = getDependencies();
  const serializedDrafts = JSON.stringify(useDraftStore.getState());
  for (const fileName of photoStorage.listFileNames()) {
    if (serializedDrafts.includes(fileName)) continue;
    photoStorage.deleteFile(fileName);
    setUpload(fileName, undefined);
  }
}
