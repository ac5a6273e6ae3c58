import { useFocusEffect } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { useAttaching } from '../../hooks/media/useAttaching';
import { confirm } from '../../hooks/prompts';
import { onFilesOffered } from '../../services/device/pickers';
import { IconButton } from '../ui/IconButton';
import { AttachmentSheet } from './AttachmentSheet';

interface Props {
  chatId: string;
  quotedMessageId: string | null;
  /** The composer's text, which the caption starts from. */
  readCaption(): string;
  onSent(): void;
}

/** It also takes what is pasted or dropped while its chat is in front. */
export function AttachButton({
  chatId,
  quotedMessageId,
  readCaption,
  onSent,
}: Props): ReactElement {
  const t = useTranslate();
  const attaching = useAttaching();
  const [open, setOpen] = useState(false);
  const [edited, setEdited] = useState<string | null>(null);
  const caption = open ? readCaption() : '';
  const text = edited ?? caption;

  const add = useRef(attaching.add);
  useEffect(() => void (add.current = attaching.add));
  useFocusEffect(
    useCallback(
      () =>
        onFilesOffered(files => add.current(files).then(() => setOpen(true))),
      [],
    ),
  );

  function reset() {
    setOpen(false);
    setEdited(null);
    attaching.clear();
  }

  async function close() {
    if (text === caption || !text.trim()) return reset();
    setOpen(false);
    const discard = await confirm({
      title: t('media.discardCaption'),
      action: t('common.discard'),
      destructive: true,
    });
    if (discard) reset();
    else setOpen(true);
  }

  async function send() {
    await attaching.send({ chatId, quotedMessageId, text: text.trim() });
    reset();
    onSent();
  }

  return (
    <>
      <IconButton
        icon={Paperclip}
        color="pink"
        label={t('media.attach')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <AttachmentSheet
          attaching={attaching}
          caption={text}
          onCaptionChange={setEdited}
          onSend={send}
          onClose={close}
        />
      )}
    </>
  );
}
