/** Cuts this tab's requests and WebSockets to the API. The setting survives a reload. */

const STORAGE_KEY = 'airplaneMode';
// Browsers refuse this port without opening a connection, which fails as a lost network does.
const BLOCKED_PORT = '1';

const openSockets = new Set<WebSocket>();

export function isAirplaneModeOn(): boolean {
  return sessionStorage.getItem(STORAGE_KEY) === 'true';
}

export function setAirplaneMode(isOn: boolean): void {
  sessionStorage.setItem(STORAGE_KEY, String(isOn));
  if (isOn) {
    openSockets.forEach(socket => socket.close());
  }
}

function isRemote(url: URL): boolean {
  return url.host !== '' && url.host !== location.host;
}

function routeUrl(address: string | URL): URL {
  const url = new URL(address, location.href);
  if (isAirplaneModeOn() && isRemote(url)) {
    url.port = BLOCKED_PORT;
  }
  return url;
}

export function installAirplaneMode(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL) {
      super.open(method, routeUrl(url));
    }
  };

  const fetchOnline = window.fetch;
  window.fetch = (input, options) =>
    fetchOnline(input instanceof Request ? input : routeUrl(input), options);

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(routeUrl(url), protocols);
      if (isRemote(new URL(this.url))) {
        openSockets.add(this);
        this.addEventListener('close', () => openSockets.delete(this));
      }
    }
  };
}
