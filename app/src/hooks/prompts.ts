// Toasts and questions that any code can raise; the hosts in components/ui show them.
import type { LucideIcon } from 'lucide-react-native';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { i18n } from '../i18n';
import { errorText } from '../i18n/errorText';
import { writeClipboard } from '../services/device/clipboard';
import { reportIfFault } from '../services/failure';
import { observable } from '../utils/observable';

interface Toast {
  text: string;
  failed: boolean;
  /** What `text` tells of. The host adds the names of those whom it is about. */
  error?: unknown;
}

const toasts = observable<Toast[]>([]);
export const useToasts = () =>
  useSyncExternalStore(toasts.subscribe, toasts.get);

export function toast(
  text: string,
  { failed = false, error }: Partial<Toast> = {},
): void {
  const shown = { text, failed, error };
  toasts.set(all => [...all.filter(one => one.text !== text), shown].slice(-3));
  // Elsewhere the toasts stand in a live region, which iOS lacks.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  // Longer texts take longer to read.
  const duration = Math.max(2800, text.length * 70);
  setTimeout(
    () => toasts.set(all => all.filter(one => one !== shown)),
    duration,
  );
}

export function toastError(error: unknown): void {
  reportIfFault(error);
  toast(errorText(error), { failed: true, error });
}

export interface Question {
  title: string;
  text?: string;
  smallPrint?: string;
  /** The button that says yes. */
  action: string;
  destructive?: boolean;
  icon?: LucideIcon;
}

const question = observable<(Question & { answer(yes: boolean): void }) | null>(
  null,
);
export const useQuestion = () =>
  useSyncExternalStore(question.subscribe, question.get);

export const confirm = (asked: Question): Promise<boolean> =>
  new Promise(resolve => {
    // Whoever asked the one that this replaces must not wait for good.
    question.get()?.answer(false);
    const answer = (yes: boolean): void => {
      question.set(() => null);
      resolve(yes);
    };
    question.set(() => ({ ...asked, answer }));
  });

export const copyAndSay = (text: string): Promise<void> =>
  writeClipboard(text).then(() => toast(i18n.t('common.copied')), toastError);

/** Waits for a mutation, and says why if it was refused. */
export async function succeeds(
  call: Promise<{ error?: unknown }>,
): Promise<boolean> {
  const { error } = await call;
  if (error) toastError(error);
  return !error;
}
