import { isBlank, type Message, textProblem } from '@kith/protocol';
import { useState } from 'react';
import {
  editMessage,
  sendMessage,
} from '../../redux/features/outbox/outboxThunks';
import { notifyTyping } from '../../redux/features/typing/typingThunks';
import {
  rewrite,
  trimWriting,
  type Writing,
} from '../../utils/conversation/mentions';
import { toastError } from '../prompts';
import { useAppDispatch } from '../redux';
import { confirmDiscard, useKeepEdits } from '../useKeepEdits';
import { NO_DRAFT, useDraft } from './useDraft';

interface ComposerState {
  writing: Writing;
  quotedMessageId: string | null;
  /** The message being edited. The draft waits meanwhile. */
  edited: Message | null;
  tooLong: boolean;
  type(text: string): void;
  write(writing: Writing): void;
  quote(messageId: string): Promise<void>;
  dropQuote(): void;
  edit(message: Message | null): Promise<void>;
  clear(): void;
  submit(): void;
}

export function useComposer(chatId: string): ComposerState {
  const dispatch = useAppDispatch();
  const { draft, latest, change, save } = useDraft(chatId);
  const [editing, setEditing] = useState<
    (Writing & { message: Message }) | null
  >(null);
  const writing = editing ?? draft;
  const unsavedEdit =
    editing !== null && editing.text !== (editing.message.text ?? '');
  useKeepEdits(unsavedEdit);
  const mayDropEdit = async (): Promise<boolean> =>
    !unsavedEdit || confirmDiscard();

  function write({ text, mentions }: Writing): void {
    if (editing) setEditing({ ...editing, text, mentions });
    else change({ text, mentions });
  }

  function clear(): void {
    change(NO_DRAFT);
    save();
  }

  function send(): void {
    const unsent = latest();
    const message = { ...unsent, ...trimWriting(unsent), chatId };
    if (textProblem(message.text, false)) return;
    dispatch(sendMessage(message)).catch(error => {
      const typedSince = latest().text;
      change({
        ...unsent,
        text: typedSince ? `${unsent.text}\n${typedSince}` : unsent.text,
      });
      toastError(error);
    });
    clear();
  }

  function saveEdit(edit: Writing & { message: Message }): void {
    setEditing(null);
    const { text, mentions } = trimWriting(edit);
    if (text === (edit.message.text ?? '')) return;
    dispatch(editMessage(edit.message.id, text, mentions)).catch(error => {
      setEditing(edit);
      toastError(error);
    });
  }

  return {
    writing,
    quotedMessageId: draft.quotedMessageId,
    edited: editing?.message ?? null,
    tooLong: textProblem(writing.text.trim(), true) !== null,
    write,
    clear,
    dropQuote: () => change({ quotedMessageId: null }),
    type(text) {
      write(rewrite(editing ?? latest(), text));
      if (!editing && !isBlank(text)) dispatch(notifyTyping(chatId));
    },
    async quote(quotedMessageId) {
      if (!(await mayDropEdit())) return;
      setEditing(null);
      change({ quotedMessageId });
    },
    async edit(message) {
      if (!(await mayDropEdit())) return;
      setEditing(
        message && {
          message,
          text: message.text ?? '',
          mentions: message.mentions ?? [],
        },
      );
    },
    submit: () => (editing ? saveEdit(editing) : send()),
  };
}
