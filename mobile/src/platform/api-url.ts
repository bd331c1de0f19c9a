/** Validates the build-time setting and removes its trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https?:\/\/\S+$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${value} is not an http or https URL`);
  }
  return value.replace(/\/+$/, '');
}
