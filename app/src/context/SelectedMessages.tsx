import { LIMITS, type Message } from '@kith/protocol';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
  useState,
} from 'react';
import { toast } from '../hooks/prompts';
import { useCurrentMessages } from '../hooks/useCurrentMessages';
import { i18n } from '../i18n';

interface Selected {
  /** As they stand, oldest first. One that goes drops out. */
  messages: Message[];
  toggle(message: Message): void;
  clear(): void;
}

const Context = createContext<Selected | null>(null);

export const useSelectedMessages = (): Selected => useContext(Context)!;

/** Holds which messages of one chat the user has ticked. */
export function SelectedMessages({
  children,
}: PropsWithChildren): ReactElement {
  const [ticked, setTicked] = useState<Message[]>([]);
  const messages = useCurrentMessages(ticked);
  const selected = useMemo<Selected>(
    () => ({
      messages,
      toggle(message) {
        const others = messages.filter(({ id }) => id !== message.id);
        if (others.length < messages.length) setTicked(others);
        else if (others.length < LIMITS.selectedMessages) {
          setTicked([...others, message].sort((a, b) => a.seq - b.seq));
        } else toast(i18n.t('tidying.select.most', { count: others.length }));
      },
      clear: () => setTicked([]),
    }),
    [messages],
  );
  return <Context value={selected}>{children}</Context>;
}
