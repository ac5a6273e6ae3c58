import type { Attachment } from '@kith/protocol';
import { wordingFor } from '@kith/protocol/export';
import { i18n } from '../../../i18n';
import { downloads, type Saved } from '../../../services/device/downloads';
import {
  withLocalFile,
  withNewFile,
} from '../../../services/device/localFiles';
import { pickedBytes } from '../../../services/device/pickedBytes';
import { FailureError } from '../../../services/failure';
import { mediaCache } from '../../../services/media/mediaCache';
import { originalOf } from '../../../services/media/renditions';
import { deviceTimeZone } from '../../../utils/timeZone';
import { writeZip } from '../../../utils/zip';
import type { AppThunk } from '../../thunk';
import { requireOwnKeys } from '../sealing/ownKeys';
import { sealedEntries } from './sealedEntries';

const PIECE_BYTES = 4 * 1024 * 1024;

async function* piecesAt(uri: string): AsyncGenerator<Uint8Array> {
  for (let start = 0; ; start += PIECE_BYTES) {
    const piece = await withLocalFile(uri, file =>
      pickedBytes.read(file, start, start + PIECE_BYTES),
    );
    yield piece;
    if (piece.length < PIECE_BYTES) return;
  }
}

const bytesOf = async (file: Attachment, messageId: string) =>
  piecesAt(await mediaCache.fetch(originalOf(file, messageId)));

/** What is too much for one zip goes on in others, which unpack into the same folder. */
export const exportSealed =
  (): AppThunk<Promise<Saved>> =>
  async (_dispatch, _getState, { live }) => {
    if (!live) throw new FailureError('unauthorized');
    requireOwnKeys(live.context);
    const words = wordingFor({
      language: i18n.language === 'es' ? 'es' : 'en',
      timeZone: deviceTimeZone(),
    });
    const entries = sealedEntries(live.context, words, bytesOf);
    for (let part = 1; ; part++) {
      const name = `kith-sealed-chats${part > 1 ? `-${part}` : ''}.zip`;
      let isLast = false;
      const saved = await withNewFile(
        async append => void (isLast = await writeZip(entries, append)),
        file =>
          downloads.savePicked({ ...file, name, mime: 'application/zip' }),
      );
      if (isLast || saved === 'cancelled') return saved;
    }
  };
