import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { IconButton } from '../ui/IconButton';

const PURPOSES = {
  record: [Mic, 'media.record'],
  sendVoice: [SendHorizontal, 'media.sendVoice'],
  send: [SendHorizontal, 'conversation.composer.send'],
  saveEdit: [Check, 'conversation.composer.saveEdit'],
} as const;

export type Purpose = keyof typeof PURPOSES;

interface Props {
  purpose: Purpose;
  /** It does nothing for a moment, but keeps the focus. */
  waiting: boolean;
  disabled: boolean;
  onPress(): void;
}

/** The composer's last button. It is one button whatever it does, so that it keeps the focus. */
export const SendButton = memo(function SendButton({
  purpose,
  waiting,
  ...touch
}: Props) {
  const t = useTranslate();
  const [icon, label] = PURPOSES[purpose];
  const look =
    purpose === 'record'
      ? ({ color: 'pink', size: 24 } as const)
      : waiting
        ? ({ color: 'prompt', disc: 'chip' } as const)
        : ({ color: 'onFill', disc: 'fill' } as const);
  return <IconButton {...touch} {...look} icon={icon} label={t(label)} />;
});
