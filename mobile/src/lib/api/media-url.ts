import { getDependencies } from '@/lib/dependencies';

const MEDIA_PATH = '/media/';

export function isMediaPath(url: string): boolean {
  return url.startsWith(MEDIA_PATH);
}

/** Makes a relative media URL from the API absolute. Any other URI is returned unchanged. */
export function getMediaUrl(url: string): string {
  return isMediaPath(url) ? getDependencies().apiUrl + url : url;
}

export function getThumbnailUrl(url: string): string {
  return isMediaPath(url) ? getMediaUrl(url.replace(MEDIA_PATH, `${MEDIA_PATH}thumbnails/`)) : url;
}
