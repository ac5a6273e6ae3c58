// Toasts and questions that any code can raise; the hosts in components/ui show them.
import { useSyncExternalStore } from 'react';
import { errorText } from '../i18n/errorText';

function shared<T>(value: T): { set(next: (now: T) => T): void; use(): T } {
  const listeners = new Set<() => void>();
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    set(next) {
      value = next(value);
      listeners.forEach(listener => listener());
    },
    use: function useShared() {
      return useSyncExternalStore(subscribe, () => value);
    },
  };
}

const toasts = shared<{ text: string; failed: boolean }[]>([]);
export const useToasts = toasts.use;

export function toast(text: string, { failed = false } = {}): void {
  const shown = { text, failed };
  toasts.set(all => [...all.filter(one => one.text !== text), shown].slice(-3));
  // Longer texts take longer to read.
  const duration = Math.max(2800, text.length * 70);
  setTimeout(
    () => toasts.set(all => all.filter(one => one !== shown)),
    duration,
  );
}

export const toastError = (error: unknown): void =>
  toast(errorText(error), { failed: true });

export interface Question {
  title: string;
  text?: string;
  /** The button that says yes. */
  action: string;
  destructive?: boolean;
}

const question = shared<(Question & { answer(yes: boolean): void }) | null>(
  null,
);
export const useQuestion = question.use;

export const confirm = (asked: Question): Promise<boolean> =>
  new Promise(resolve => {
    const answer = (yes: boolean): void => {
      question.set(() => null);
      resolve(yes);
    };
    question.set(() => ({ ...asked, answer }));
  });
