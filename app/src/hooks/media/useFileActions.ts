import type { Attachment } from '@kith/protocol';
import { useState } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { downloads } from '../../services/device/downloads';
import { toast, toastError } from '../prompts';

interface FileActions {
  run(action: 'open' | 'save' | 'share', item: Attachment): Promise<void>;
  /** From 0 to 1 while a phone downloads the file. */
  progress: number | null;
}

export function useFileActions(): FileActions {
  const t = useTranslate();
  const [progress, setProgress] = useState<number | null>(null);
  return {
    progress,
    async run(action, { url, fileName, mime }) {
      if (progress !== null) return;
      setProgress(0);
      const file = { path: url, name: fileName, mime, onProgress: setProgress };
      try {
        const place = await downloads[action](file);
        if (place === 'gallery') toast(t('media.savedToGallery'));
      } catch (error) {
        toastError(error);
      } finally {
        setProgress(null);
      }
    },
  };
}
