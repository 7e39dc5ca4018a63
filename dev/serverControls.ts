/** Calls to the /dev routes, which only development and test servers have. */

export interface Faults {
  /** Delays every request. */
  delayMs: number;
  /** Drops every connection and WebSocket. */
  isOffline: boolean;
  /** Answers every write with this status, without applying it. */
  refusalStatus: number | null;
  /** Applies every write, then drops its connection. */
  isResponseLost: boolean;
}

async function putJson(url: string, body: object): Promise<void> {
  const response = await fetch(url, {
    method: 'PUT',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`PUT ${url} returned ${response.status}`);
  }
}

export async function fetchFaults(serverUrl: string): Promise<Faults> {
  const response = await fetch(`${serverUrl}/dev/faults`);
  return (await response.json()) as Faults;
}

/** Replaces all faults, for every client of the server. `{}` clears them. */
export function setFaults(serverUrl: string, faults: Partial<Faults>) {
  return putJson(`${serverUrl}/dev/faults`, faults);
}

/** Moves the server's clock `offsetDays` from the real time. 0 resets it. */
export function setClockOffset(serverUrl: string, offsetDays: number) {
  return putJson(`${serverUrl}/dev/clock`, {offsetDays});
}
