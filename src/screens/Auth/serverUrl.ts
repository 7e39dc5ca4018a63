const SERVER_URL_PATTERN =
  /^(https?:\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** Returns the API's address for a typed host or a pasted web workspace link, or null. */
export function parseServerUrl(text: string): string | null {
  const [, scheme = 'https://', host, port = '', path = ''] =
    SERVER_URL_PATTERN.exec(text.trim()) ?? [];
  const basePath = path.replace(/\/app(\/.*)?$/, '').replace(/\/+$/, '');
  return host ? `${scheme}${host}${port}`.toLowerCase() + basePath : null;
}

export function getServerHost(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '');
}
