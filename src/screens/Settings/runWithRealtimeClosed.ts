import type {Session} from '../../core/Session';

/**
 * Runs a request that revokes the session's token. The server's disconnect can arrive before its
 * response, and would start a pull whose 401 signs the member out.
 */
export async function runWithRealtimeClosed(
  session: Session,
  request: () => Promise<void>,
): Promise<void> {
  session.realtime.close();
  try {
    await request();
  } catch (error) {
    session.reconnect();
    throw error;
  }
}
