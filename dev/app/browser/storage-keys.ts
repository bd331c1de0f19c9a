/** The localStorage entries that the browser stand-ins read. Playwright tests set them. */
export const STORAGE_KEYS = {
  apiUrl: 'dev.apiUrl',
  token: 'dev.token',
  signedOutTokens: 'dev.signedOutTokens',
  isPhotoAccessDenied: 'dev.isPhotoAccessDenied',
};
