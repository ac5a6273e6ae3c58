import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** Changes one object of an answer or an event, in place. */
type Lie = (value: any) => unknown;

function everywhere(value: any, lie: Lie) {
  if (typeof value !== 'object' || value === null) return;
  lie(value);
  for (const inner of Object.values(value)) everywhere(inner, lie);
}

/** A proxy before the real server, which alters what one device is told. */
export class Liar {
  url = '';
  lie: Lie = () => {};
  /** Requests that it answers with 204, and does not pass on. */
  swallows = /$^/;
  /** The bodies that the device has sent. */
  readonly heard: any[] = [];
  private readonly server = createServer(async (request, response) => {
    const { method, url: path, headers } = request;
    const body = await buffer(request);
    if (body.length > 0) this.heard.push(JSON.parse(body.toString()));
    if (this.swallows.test(`${method} ${path}`)) {
      return response.writeHead(204).end();
    }
    forward(
      {
        host: '127.0.0.1',
        port: this.port,
        method,
        path,
        headers,
        agent: false,
      },
      async answer => {
        const text = (await buffer(answer)).toString();
        const json = text && JSON.parse(text);
        this.alter(json);
        response
          .writeHead(answer.statusCode, { 'content-type': 'application/json' })
          .end(json && JSON.stringify(json));
      },
    )
      .on('error', () => response.destroy())
      .end(body);
  });

  private constructor(private readonly port: number) {
    // A socket passes as it is. Its events are altered where the device takes them in.
    this.server.on('upgrade', ({ url, headers }, near) => {
      const far = connect(port, '127.0.0.1');
      const lines = Object.entries(headers).map(
        ([name, value]) => `${name}: ${value}\r\n`,
      );
      far.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
      near.pipe(far).pipe(near);
      near.on('error', () => far.destroy());
      far.on('error', () => near.destroy());
    });
  }

  static async before(url: string) {
    const liar = new Liar(Number(new URL(url).port));
    await once(liar.server.listen(0, '127.0.0.1'), 'listening');
    liar.url = `http://127.0.0.1:${(liar.server.address() as AddressInfo).port}`;
    return liar;
  }

  alter(value: unknown) {
    everywhere(value, this.lie);
  }

  close() {
    this.server.close().closeAllConnections();
  }
}
