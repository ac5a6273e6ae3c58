import { useState } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { downloads } from '../../services/device/downloads';
import type { NamedFile } from '../../services/media/mediaFile';
import { toast, toastError } from '../prompts';

interface FileActions {
  run(action: 'open' | 'save' | 'share', file: NamedFile): Promise<void>;
  /** From 0 to 1 while the app itself downloads the file. */
  progress: number | null;
}

export function useFileActions(): FileActions {
  const t = useTranslate();
  const [progress, setProgress] = useState<number | null>(null);
  return {
    progress,
    async run(action, file) {
      if (progress !== null) return;
      setProgress(0);
      try {
        const place = await downloads[action](file, {
          onProgress: setProgress,
        });
        if (place === 'gallery') toast(t('media.savedToGallery'));
      } catch (error) {
        toastError(error);
      } finally {
        setProgress(null);
      }
    },
  };
}
