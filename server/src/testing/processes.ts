import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const atExit: (() => void)[] = [];
process.once('exit', () => atExit.reverse().forEach(step => step()));

/** A folder that goes when this process ends. */
export function scratchFolder(name: string): string {
  const folder = mkdtempSync(join(tmpdir(), `kith-${name}-`));
  atExit.push(() => removeFolder(folder));
  return folder;
}

export const removeFolder = (folder: string): void =>
  rmSync(folder, { recursive: true, force: true, maxRetries: 5 });

/**
 * Below the ports that the system hands out, so that none is taken while its program starts.
 * This process holds the same UDP port until it ends, which keeps other tests off it.
 */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const claim = createSocket('udp4').unref();
  const server = createServer();
  try {
    await once(claim.bind(port, '127.0.0.1'), 'listening');
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return freePort();
  }
  await once(server.close(), 'close');
  return port;
}

/** A program that a test starts, stops and starts again. */
export class Service {
  /** The end of what it printed since its last start. */
  output = '';
  private child: ChildProcess | undefined;

  constructor(
    private readonly command: string[],
    private readonly ready: RegExp,
    private readonly options: SpawnOptions & { quit?: NodeJS.Signals } = {},
  ) {
    atExit.push(() => this.child?.kill(options.quit ?? 'SIGKILL'));
  }

  get pid(): number {
    return this.child?.pid as number;
  }

  /** For all that it prints from here on. */
  listen(hear: (text: string) => void): void {
    for (const stream of [this.child?.stdout, this.child?.stderr]) {
      stream?.on('data', (data: Buffer) => hear(data.toString()));
    }
  }

  start(): Promise<this> {
    const [program = '', ...args] = this.command;
    const child = (this.child = spawn(program, args, this.options));
    this.output = '';
    return new Promise((resolve, reject) => {
      const read = (data: Buffer): void => {
        this.output = this.output.slice(-100_000) + data.toString();
        if (this.ready.test(this.output)) resolve(this);
      };
      child.stdout?.on('data', read);
      child.stderr?.on('data', read);
      child.once('error', reject);
      child.once('close', () =>
        reject(new Error(`${program}: ${this.output}`)),
      );
    });
  }

  async stop(signal = this.options.quit ?? 'SIGTERM'): Promise<void> {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode) return;
    child.kill(signal);
    await once(child, 'exit');
  }
}
