import { type AttachmentKind, LIMITS } from '@kith/protocol';
import { useRef, useState } from 'react';
import { errorText } from '../../i18n/errorText';
import type { PickedFile } from '../../services/device/pickedFile';
import {
  pickDocuments,
  pickMedia,
  takePhoto,
  takeVideo,
} from '../../services/device/pickers';
import { videoPoster } from '../../services/device/videoPoster';
import type { Chosen } from '../../services/media/keepPicks';
import { kindOf, sortPicks } from '../../utils/media/picks';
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
  const poster =
    kind === 'video' ? await videoPoster(file).catch(() => null) : null;
  return { ...file, kind, poster };
}

export interface Attaching {
  picks: Chosen[];
  /** What was left out of the last choice, or went wrong with it. */
  problem: string;
  pick(source: Source): Promise<void>;
  /** Takes pasted or dropped files. */
  add(files: PickedFile[]): Promise<void>;
  remove(pick: Chosen): void;
  clear(): void;
}

/** What has been chosen for the next message. */
export function useAttaching(): Attaching {
  const [picks, showPicks] = useState<Chosen[]>([]);
  const [problem, setProblem] = useState('');
  // Choices end out of order, and each must add to the latest.
  const held = useRef(picks);

  function hold(next: Chosen[], nextProblem = '') {
    showPicks((held.current = next));
    setProblem(nextProblem);
  }

  async function add(files: PickedFile[], asFiles = false) {
    if (files.length === 0) return;
    const offered = await Promise.all(
      files.map(file => chosenOf(file, asFiles ? 'file' : kindOf(file))),
    );
    const sorted = sortPicks(held.current, offered);
    hold(sorted.taken, pickProblems(sorted));
  }

  return {
    picks,
    problem,
    add,
    pick: source =>
      PICKERS[source](LIMITS.attachmentsPerMessage - picks.length).then(
        files => add(files, source === 'files'),
        error => setProblem(errorText(error)),
      ),
    remove: pick => hold(held.current.filter(one => one !== pick)),
    clear: () => hold([]),
  };
}
