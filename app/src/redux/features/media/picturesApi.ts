import { routes } from '@kith/protocol';
import { toFailure } from '../../../services/failure';
import { api } from '../../api';
import type { Engine } from '../../engine';

export const { usePictureSeqsQuery } = api.injectEndpoints({
  endpoints: build => ({
    /** For each of a chat's photos and videos, the seq of its message. `changeCount` only makes it a new question. */
    pictureSeqs: build.query<number[], { chatId: string; changeCount: number }>(
      {
        keepUnusedDataFor: 0,
        queryFn: ({ chatId }, { extra }) =>
          (extra as Engine).http
            .call(routes.listPictures, { params: { id: chatId } })
            .then(
              ({ seqs }) => ({ data: seqs }),
              error => ({ error: toFailure(error) }),
            ),
      },
    ),
  }),
});
