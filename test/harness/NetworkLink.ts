import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import {type AddressInfo, connect} from 'node:net';
import type {Duplex} from 'node:stream';

/** What happens to a request: a status to answer with, no answer, or a lost response. */
export type Fault = number | 'hang' | 'loseResponse';

export interface RecordedRequest {
  method: string;
  path: string;
  body: Buffer;
  clientOpId?: string;
  /** The server's status, even if the response was then lost. */
  status?: number;
}

/** A loopback proxy that stands for one phone's connection, so its faults affect no other test. */
export class NetworkLink {
  url = '';
  /** The requests that reached the link while it was online. */
  readonly requests: RecordedRequest[] = [];
  getFault: (request: RecordedRequest) => Fault | undefined = () => undefined;
  private isOffline = false;
  private readonly sockets = new Set<Duplex>();
  private readonly server = createServer((request, response) =>
    this.forwardRequest(request, response),
  );

  private constructor(private readonly target: URL) {}

  static async open(serverUrl: string) {
    const link = new NetworkLink(new URL(serverUrl));
    link.server.on('connection', socket => link.trackSocket(socket));
    link.server.on('upgrade', (request, socket) =>
      link.forwardUpgrade(request, socket),
    );
    await once(link.server.listen(0, '127.0.0.1'), 'listening');
    link.url = `http://127.0.0.1:${(link.server.address() as AddressInfo).port}`;
    return link;
  }

  setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    if (isOffline) {
      this.sockets.forEach(socket => socket.destroy());
    }
  }

  async close() {
    this.setOffline(true);
    await once(this.server.close(), 'close');
  }

  private trackSocket(socket: Duplex) {
    this.sockets.add(socket);
    socket
      .on('close', () => this.sockets.delete(socket))
      .on('error', () => socket.destroy());
    if (this.isOffline) {
      socket.destroy();
    }
  }

  private async forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const {method = '', url: path = '', headers} = request;
    const chunks = await request.toArray().catch(() => null);
    if (!chunks) {
      return;
    }
    const body = Buffer.concat(chunks);
    const record: RecordedRequest = {
      method,
      path,
      body,
      clientOpId: headers['idempotency-key'],
    };
    this.requests.push(record);

    const fault = this.getFault(record);
    if (typeof fault === 'number') {
      response.writeHead(fault).end();
    } else if (fault !== 'hang') {
      sendRequest(
        new URL(path, this.target),
        {method, headers, agent: false},
        answer => {
          record.status = answer.statusCode;
          if (fault === 'loseResponse') {
            answer.resume();
            response.destroy();
          } else {
            answer.pipe(
              response.writeHead(answer.statusCode ?? 502, answer.headers),
            );
          }
        },
      )
        .on('error', () => response.destroy())
        .end(body);
    }
  }

  private forwardUpgrade(request: IncomingMessage, socket: Duplex) {
    const upstream = connect(Number(this.target.port), this.target.hostname);
    this.trackSocket(upstream);
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}`,
    );
    upstream.write(
      [`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'),
    );
    socket.pipe(upstream).pipe(socket);
    socket.on('close', () => upstream.destroy());
    upstream.on('close', () => socket.destroy());
  }
}
