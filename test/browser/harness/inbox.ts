import axios from 'axios';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout} from 'node:timers/promises';
import {PYTHON_PATH, SERVER_DIRECTORY} from '../../../dev/scripts/paths';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;

export interface Inbox {
  smtpUrl: string;
  /** The page that shows the received messages. */
  url: string;
  /** Waits for a message to `recipient`, and returns the first link in its HTML part. */
  waitForLink(recipient: string): Promise<string>;
  stop(): Promise<void>;
}

/** Starts the development SMTP server on free ports. */
export async function startInbox(): Promise<Inbox> {
  const child = spawn(
    PYTHON_PATH,
    ['-m', 'dev.smtp', '--smtp-port=0', '--http-port=0'],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const [line] = await once(createInterface({input: child.stdout}), 'line');
  const [smtpUrl, url] = line.match(/\w+:\/\/\S+/g);

  return {
    smtpUrl,
    url,
    async waitForLink(recipient) {
      for (let count = 0; count < MAX_POLL_COUNT; count++) {
        const [message] = (
          await axios.get(`${url}/messages`, {params: {recipient}})
        ).data;
        if (message) {
          return message.html.match(/href="([^"]+)"/)[1];
        }
        await setTimeout(POLL_INTERVAL_MS);
      }
      throw new Error(`No message arrived for ${recipient}`);
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
