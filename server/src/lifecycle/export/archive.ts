import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { eachInTurn, type InTurn, streamOf } from '../../platform/turns';

export interface Entry {
  path: string;
  /** Text is compressed. A stream is media, which is compressed already. */
  content: Readable | string | AsyncIterable<string>;
}

/** Zips as fast as the reader reads, with one entry open at a time. All that is loaded or worded is so `inTurn`. */
export function zipOf(entries: AsyncIterable<Entry>, inTurn: InTurn): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const reader = new AbortController();
  output.once('close', () => reader.abort());
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);

  async function fill(): Promise<void> {
    for await (const { path, content } of eachInTurn(entries, inTurn)) {
      const bytes =
        content instanceof Readable ? content : streamOf(content, inTurn);
      zip.addReadStream(bytes, path, { compress: bytes !== content });
      await finished(addAbortSignal(reader.signal, bytes));
    }
    zip.end();
  }
  fill().catch(fail);
  return output;
}
