import { onTestFinished } from 'vitest';
import { TestServer } from './server';

/** A server of this one test's own. */
export async function serverForTest(config = {}) {
  const server = await new TestServer(config).start();
  onTestFinished(() => server.stop());
  return server;
}
