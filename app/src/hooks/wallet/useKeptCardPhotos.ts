import type { Card } from '@kith/protocol';
import { useEffect } from 'react';
import { reportIfFault } from '../../services/failure';
import { mediaCache } from '../../services/media/mediaCache';
import { CARDS, detailOf } from '../../services/media/renditions';
import { inBackground } from '../../services/scheduling';

async function keepOnly(photoIds: string[], signal: AbortSignal) {
  const photos = photoIds.map(id => detailOf(id, CARDS));
  await mediaCache.forget([CARDS], photos);
  for (const photo of photos) {
    if (signal.aborted) return;
    await mediaCache.fetch(photo, { signal }).catch(reportIfFault);
  }
}

/** Has each card's photo on the device before it is needed at a till. It tries again whenever `fetchedAt` changes. */
export function useKeptCardPhotos(
  cards: Card[] | undefined,
  fetchedAt: number | undefined,
): void {
  const ids = cards?.flatMap(({ photoId }) => photoId ?? []).join();
  useEffect(() => {
    if (ids === undefined) return;
    const leaving = new AbortController();
    inBackground(keepOnly(ids.split(',').filter(Boolean), leaving.signal));
    return () => leaving.abort();
  }, [ids, fetchedAt]);
}
