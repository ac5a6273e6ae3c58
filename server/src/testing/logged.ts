import { expect, onTestFinished, vi } from 'vitest';

/**
 * Until the test ends, a server's log, or the console of the app, must get
 * these errors and no others. They stay out of the output.
 */
export function expectErrors(log: Pick<Console, 'error'>, ...texts: string[]) {
  const logged = vi.spyOn(log, 'error').mockImplementation(() => {});
  onTestFinished(() => {
    const seen = logged.mock.calls
      .map(args => args.at(-1))
      .map(last => last.message ?? last);
    logged.mockRestore();
    expect(new Set(seen)).toEqual(new Set(texts));
  });
}
