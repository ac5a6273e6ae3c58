import { useEffect, useState } from 'react';
import { outboxFiles } from '../../services/device/outboxFiles';

/** The address of a file in the outbox, once it is known. */
export function useOutboxPreview(key: string | undefined): string | undefined {
  const [found, setFound] = useState<{ key: string; uri: string }>();
  useEffect(() => {
    if (!key) return;
    outboxFiles.previewUri(key).then(
      uri => setFound({ key, uri }),
      // It has just been sent or discarded.
      () => {},
    );
  }, [key]);
  return found?.key === key ? found?.uri : undefined;
}
