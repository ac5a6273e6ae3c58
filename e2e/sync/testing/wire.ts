import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A link to a server on loopback that can be cut, stalled, or made to lose answers. */
export class Wire {
  url = '';
  /** `stalled` stays open and carries nothing; `deaf` carries requests but no answers. */
  private mode: 'up' | 'down' | 'stalled' | 'deaf' = 'up';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(near => this.carry(near));
  /** The first line of each HTTP request that came by. */
  readonly requests: string[] = [];

  constructor(private target: string) {}

  async open() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  set(mode: Wire['mode']) {
    // A connection that has lost bytes cannot go on.
    if (mode === 'down' || this.mode !== 'up') this.cut();
    this.mode = mode;
  }

  /** A connection that was kept alive would still lead to the last target. */
  leadTo(target: string) {
    this.target = target;
    this.cut();
  }

  cut() {
    this.sockets.forEach(socket => socket.destroy());
  }

  close() {
    this.set('down');
    this.server.close();
  }

  private carry(near: Socket) {
    if (this.mode === 'down') return void near.destroy();
    const far = connect(Number(new URL(this.target).port), '127.0.0.1');
    near.on('data', data => {
      const line = /^[A-Z]+ \/\S*/.exec(data.toString('latin1', 0, 200));
      if (line) this.requests.push(line[0]);
      if (this.mode !== 'stalled') far.write(data);
    });
    far.on('data', data => this.mode === 'up' && near.write(data));
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      this.sockets.add(socket.setNoDelay());
      socket.on('error', () => {});
      socket.on('close', () => {
        this.sockets.delete(socket);
        other.end();
      });
    }
  }
}
