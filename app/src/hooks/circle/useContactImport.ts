import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/errorText';
import {
  importEntries,
  type ImportReport,
} from '../../redux/features/circle/bookThunks';
import { addressBook } from '../../services/device/addressBook';
import {
  CONTACT_FILE_MEGABYTES,
  ContactFileError,
} from '../../services/device/contactFileError';
import { useAppDispatch } from '../redux';

export type ImportState =
  | { step: 'matching' }
  | { step: 'done'; report: ImportReport }
  | { step: 'failed'; reason: string };

interface ContactImport {
  state: ImportState | null;
  start(): Promise<void>;
}

export function useContactImport(): ContactImport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState | null>(null);

  const reasonFor = (error: unknown) =>
    error instanceof ContactFileError
      ? t(`circle.file.${error.problem}`, {
          file: error.fileName,
          position: error.position,
          limit: CONTACT_FILE_MEGABYTES,
        })
      : errorText(error);

  async function start() {
    try {
      const entries = await addressBook.importFiles();
      if (!entries) return;
      setState({ step: 'matching' });
      setState({
        step: 'done',
        report: await dispatch(importEntries(entries)),
      });
    } catch (error) {
      setState({ step: 'failed', reason: reasonFor(error) });
    }
  }
  return { state, start };
}
