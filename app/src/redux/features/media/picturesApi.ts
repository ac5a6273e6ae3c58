import { routes } from '@kith/protocol';
import { api } from '../../api';
import type { SyncContext } from '../../context';
import { lookingIn } from '../sealing/looking';

const unsealedSeqs = async ({ http }: SyncContext, id: string) =>
  (await http.call(routes.listPictures, { params: { id } })).seqs;

export const { usePictureSeqsQuery } = api.injectEndpoints({
  endpoints: build => ({
    /** For each of a chat's photos and videos, the seq of its message. `changeCount` only makes it a new question. */
    pictureSeqs: build.query<number[], { chatId: string; changeCount: number }>(
      {
        keepUnusedDataFor: 0,
        queryFn: ({ chatId }, { extra }) =>
          lookingIn(extra, chatId, {
            onServer: context => unsealedSeqs(context, chatId),
            async onDevice(context) {
              const { sealedPictureSeqs } = await import('./sealedShared');
              const parts = await Promise.all([
                unsealedSeqs(context, chatId),
                sealedPictureSeqs(context, chatId),
              ]);
              return parts.flat();
            },
          }),
      },
    ),
  }),
});
