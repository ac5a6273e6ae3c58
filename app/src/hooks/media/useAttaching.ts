import { type AttachmentKind, LIMITS } from '@kith/protocol';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { errorText } from '../../i18n/errorText';
import { sendPicks } from '../../redux/features/media/mediaThunks';
import type { Outgoing } from '../../redux/features/outbox/outboxThunks';
import type { PickedFile } from '../../services/device/pickedFile';
import {
  onFilesOffered,
  pickDocuments,
  pickMedia,
  takePhoto,
  takeVideo,
} from '../../services/device/pickers';
import { videoPoster } from '../../services/device/videoPoster';
import { type Chosen, releasePicks } from '../../services/media/keepPicks';
import { kindOf, sortPicks } from '../../utils/media/picks';
import { confirm } from '../prompts';
import { useAppDispatch } from '../redux';
import { useKeepEdits } from '../useKeepEdits';
import { useSteady } from '../useSteady';
import { pickProblems } from './pickProblems';

const PICKERS = {
  photos: (limit: number) => pickMedia({ kind: 'photo', limit }),
  videos: (limit: number) => pickMedia({ kind: 'video', limit }),
  files: (limit: number) => pickDocuments({ limit }),
  camera: () => takePhoto(),
  film: () => takeVideo(),
};

export type Source = keyof typeof PICKERS;

async function chosenOf(
  file: PickedFile,
  kind: AttachmentKind,
): Promise<Chosen> {
  const poster = kind === 'video' ? await videoPoster(file) : null;
  return { ...file, kind, poster };
}

/** By address, since iOS copies a file that is picked twice to one place. */
const without = (picks: Chosen[], kept: Chosen[]): Chosen[] =>
  picks.filter(({ uri }) => !kept.some(one => one.uri === uri));

export interface Attaching {
  /** Whether the sheet is shown. */
  open: boolean;
  picks: Chosen[];
  /** What was left out of the last choice, or went wrong with it. */
  problem: string;
  pick(source: Source): Promise<void>;
  remove(pick: Chosen): void;
  show(): void;
  /** Asks first if anything is chosen. */
  close(): Promise<void>;
  send(message: Outgoing): Promise<void>;
}

/** What has been chosen for the next message. It also takes what is pasted or dropped while its chat is in front. */
export function useAttaching(): Attaching {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const [picks, showPicks] = useState<Chosen[]>([]);
  const [problem, setProblem] = useState('');
  // Choices end out of order, and each must add to the latest.
  const held = useRef(picks);
  // The sheet can be closed while its picks are being copied to the outbox.
  const copying = useRef<Promise<unknown>>(Promise.resolve());
  const release = useCallback((spent: Chosen[]) => {
    void copying.current.then(() => releasePicks(spent));
  }, []);
  useEffect(() => () => release(held.current), [release]);

  useKeepEdits(picks.length > 0);

  function hold(next: Chosen[], nextProblem = '') {
    release(without(held.current, next));
    showPicks((held.current = next));
    setProblem(nextProblem);
  }

  function reset() {
    setOpen(false);
    hold([]);
  }

  const add = useSteady(async (files: PickedFile[], asFiles?: boolean) => {
    if (files.length === 0) return;
    const offered = await Promise.all(
      files.map(file => chosenOf(file, asFiles ? 'file' : kindOf(file))),
    );
    const sorted = sortPicks(held.current, offered);
    release(without(offered, sorted.taken));
    hold(sorted.taken, pickProblems(sorted));
    setOpen(true);
  });
  useFocusEffect(useCallback(() => onFilesOffered(add), [add]));

  return {
    open,
    picks,
    problem,
    show: useSteady(() => setOpen(true)),
    pick: useSteady(source =>
      PICKERS[source](LIMITS.attachmentsPerMessage - picks.length).then(
        files => add(files, source === 'files'),
        error => {
          setProblem(errorText(error));
          setOpen(true);
        },
      ),
    ),
    remove: pick => hold(held.current.filter(one => one !== pick)),
    async close() {
      const count = held.current.length;
      const sure =
        count === 0 ||
        (await confirm({
          title: t('media.discardPicks', { count }),
          action: t('common.discard'),
          destructive: true,
        }));
      if (sure) reset();
    },
    async send(message) {
      const sent = dispatch(sendPicks(message, held.current));
      copying.current = sent.catch(() => {});
      await sent;
      reset();
    },
  };
}
