import { lazy, type ReactElement, Suspense, useEffect, useState } from 'react';
import { toastError } from '../../hooks/prompts';
import { followShares, type Share } from '../../services/device/incomingShares';

const ShareSheet = lazy(async () => ({
  default: (await import('./ShareSheet')).ShareSheet,
}));

/** Asks where to send what another app has shared. */
export function ShareHost(): ReactElement {
  const [shares, setShares] = useState<Share[]>([]);
  useEffect(
    () =>
      followShares(coming =>
        coming.then(share => {
          if (share?.text || share?.files.length) {
            setShares(waiting => [...waiting, share]);
          }
        }, toastError),
      ),
    [],
  );
  const [first] = shares;
  return (
    <Suspense>
      {first && (
        <ShareSheet
          share={first}
          onDone={() => setShares(all => all.slice(1))}
        />
      )}
    </Suspense>
  );
}
