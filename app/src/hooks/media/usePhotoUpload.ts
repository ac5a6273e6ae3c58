import { type Attachment, UPLOAD_BYTES } from '@kith/protocol';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode, errorText } from '../../i18n/errorText';
import {
  discardUpload,
  isUnreadable,
  uploadPhoto,
} from '../../redux/features/media/mediaThunks';
import type { PickedFile } from '../../services/device/pickedFile';
import { type Chosen, releasePicks } from '../../services/media/keepPicks';
import { useAppDispatch } from '../redux';
import { tooLargeText } from './pickProblems';

export interface PhotoChanges {
  /** Save its id. Null when the photo is removed. */
  onChange(photo: Attachment | null): void;
  onBusyChange?(busy: boolean): void;
}

interface PhotoUpload {
  /** The picked file, while it is on its way. */
  sending: string | null;
  problem: string | null;
  upload(picking: Promise<PickedFile[]>): Promise<void>;
  remove(): void;
}

/** Uploads a photo as soon as it is picked. One that is replaced before it is saved is deleted. */
export function usePhotoUpload(given: PhotoChanges): PhotoUpload {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sending, setSending] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const running = useRef<AbortController>(null);
  const uploadedId = useRef<string>(null);
  // An upload ends many renders after it began.
  const changes = useRef(given);
  useEffect(() => void (changes.current = given));

  useEffect(
    () => () => {
      if (running.current) changes.current.onBusyChange?.(false);
      running.current?.abort();
    },
    [],
  );

  function setRunning(upload: AbortController | null, uri: string | null) {
    running.current?.abort();
    running.current = upload;
    setSending(uri);
    changes.current.onBusyChange?.(upload !== null);
  }

  function replace(photo: Attachment | null) {
    if (uploadedId.current) dispatch(discardUpload(uploadedId.current));
    uploadedId.current = photo?.id ?? null;
    changes.current.onChange(photo);
  }

  async function send(pick: Chosen) {
    const upload = new AbortController();
    setRunning(upload, pick.uri);
    try {
      const photo = await dispatch(uploadPhoto(pick, upload.signal));
      if (upload.signal.aborted) return;
      if (photo.kind === 'photo') replace(photo);
      else setProblem(t('media.notAPhoto'));
    } catch (error) {
      if (!upload.signal.aborted) throw error;
    } finally {
      if (!upload.signal.aborted) setRunning(null, null);
    }
  }

  return {
    sending,
    problem,
    async upload(picking) {
      let files: PickedFile[] = [];
      try {
        files = await picking;
        const [file] = files;
        if (!file) return;
        const pick: Chosen = { ...file, kind: 'photo' };
        const fits = pick.size <= UPLOAD_BYTES.photo;
        setProblem(fits ? null : tooLargeText(pick));
        if (fits) await send(pick);
      } catch (error) {
        const unreadable = isUnreadable(errorCode(error));
        setProblem(unreadable ? t('media.notAPhoto') : errorText(error));
      } finally {
        releasePicks(files);
      }
    },
    remove() {
      setRunning(null, null);
      setProblem(null);
      replace(null);
    },
  };
}
