/** Returns `apiUrl` if it is an https: URL. A release build sends user text only over TLS. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https: URL, but is ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl;
}
