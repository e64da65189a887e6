const SECURE_URL_PATTERN = /^https:\/\/[^\s/]\S*$/i;
const DEVELOPMENT_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/i;

/**
 * Returns the API address without a trailing slash, or null when it is absent or unusable.
 * A release build accepts HTTPS only, because requests carry the session token and audio.
 */
export function parseApiUrl(value: string | undefined, isDevelopment: boolean): string | null {
  const url = value?.trim().replace(/\/+$/, '');
  if (!url) {
    return null;
  }
  if (!(isDevelopment ? DEVELOPMENT_URL_PATTERN : SECURE_URL_PATTERN).test(url)) {
    const expectedSchemes = isDevelopment ? 'http:// or https://' : 'https://';
    console.warn(`EXPO_PUBLIC_API_URL "${url}" is ignored: it must start with ${expectedSchemes}`);
    return null;
  }
  return url;
}
