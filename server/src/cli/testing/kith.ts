import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { KITH, startKith } from '../../testing/command';
import { Person } from '../../testing/client';
import { freshPhone } from '../../testing/server';

/** Runs the built command to its end. */
export const kith = (args: string[], env: object = {}) =>
  new Promise<{ status: number; out: string; err: string }>(resolve =>
    execFile(
      process.execPath,
      [KITH, ...args],
      { env: { ...process.env, ...env }, timeout: 50_000 },
      (error, out, err) =>
        resolve({ status: error ? Number(error.code ?? -1) : 0, out, err }),
    ),
  );

/** Answers what it printed, and throws if it failed. */
export async function kithOk(...args: string[]) {
  const { status, out, err } = await kith(args);
  if (status !== 0) throw new Error(`kith ${args[0]}: ${err}`);
  return out;
}

/** A folder that goes when the test ends. */
export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'kith-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** `kith serve` until the test ends. `place` are the flags that say where its data is. */
export async function served(place: string[], flags: string[] = []) {
  const server = await startKith([...place, '--reserve-mb=0', ...flags]);
  onTestFinished(() => server.stop('SIGKILL'));
  async function person(name: string, phone = freshPhone()) {
    const printed = await kithOk('code', phone, ...place);
    const code = printed.trim().split('\n').at(-1);
    const signedIn = await Person.signIn(server.url, name, phone, code);
    onTestFinished(() => signedIn.close());
    return signedIn;
  }
  async function family(...names: string[]) {
    const people = await Promise.all(names.map(name => person(name)));
    for (const one of people) await one.save(...people);
    return people;
  }
  return Object.assign(server, { person, family });
}
