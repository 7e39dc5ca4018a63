import Metro from 'metro';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {get, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {text} from 'node:stream/consumers';

export interface PreviewServerOptions {
  /** 0 chooses a free port. */
  port: number;
  /** Resolves with the API's address. The bundle builds meanwhile. */
  serverUrl: Promise<string>;
  /** Builds a development bundle, and reloads the page after each edit. */
  isWatching: boolean;
}

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

function readAsset(name: string): string {
  return readFileSync(path.join(__dirname, name), 'utf8');
}

/** Serves the preview's page at every path. Resolves when the bundle is built. */
export async function startPreviewServer({
  port,
  serverUrl,
  isWatching,
}: PreviewServerOptions): Promise<PreviewServer> {
  const bundlePath = `/dev/preview/index.bundle?platform=web&dev=${isWatching}&minify=false`;

  async function servePage(
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ) {
    if (!request.headers.accept?.includes('text/html')) {
      next();
      return;
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(
      readAsset('index.html')
        .replace('/* STYLES */', readAsset('preview.css'))
        .replace('SERVER_URL', await serverUrl)
        .replace('BUNDLE_PATH', bundlePath),
    );
  }

  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  const {httpServer} = await Metro.runServer(
    {...config, server: {...config.server, port}, reporter: {update() {}}},
    {
      host: '127.0.0.1',
      watch: isWatching,
      unstable_extraMiddleware: [servePage],
    },
  );
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  async function stop() {
    const closed = once(httpServer, 'close');
    httpServer.close();
    httpServer.closeAllConnections();
    await closed;
  }

  // fetch() times out after five minutes, which a first build can exceed on a busy machine.
  const [response] = await once(get(url + bundlePath), 'response');
  const body = await text(response);
  if (response.statusCode !== 200) {
    const message = `The preview did not build: ${JSON.parse(body).message}`;
    if (!isWatching) {
      await stop();
      throw new Error(message);
    }
    console.error(message);
  }
  return {url, stop};
}
