import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const packers = {
  gz: (bytes: Buffer) => promisify(gzip)(bytes),
  // The top quality is far slower, so only what a first visit waits for gets it.
  br: (bytes: Buffer, first: boolean) =>
    promisify(brotliCompress)(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: first ? 11 : 9 },
    }),
};

/** Writes the .br and .gz copies that the server sends. */
export const precompress: Plugin = {
  name: 'precompress',
  async writeBundle({ dir = '' }, bundle) {
    const files = Object.values(bundle).filter(file =>
      /\.(js|css|wasm)$/.test(file.fileName),
    );
    await Promise.all(
      files.flatMap(file => {
        const bytes = Buffer.from(
          file.type === 'chunk' ? file.code : file.source,
        );
        const first = file.type === 'chunk' && file.isEntry;
        return Object.entries(packers).map(async ([ending, pack]) =>
          writeFile(
            join(dir, `${file.fileName}.${ending}`),
            await pack(bytes, first),
          ),
        );
      }),
    );
  },
};
