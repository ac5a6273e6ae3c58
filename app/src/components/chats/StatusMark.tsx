import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { SendStatus } from '../../hooks/chats/useChatPreview';
import type { ColorName } from '../../theme';
import { Icon } from '../ui/Icon';

const LOOKS = {
  queued: { of: Clock, color: 'quiet' },
  failed: { of: CircleAlert, color: 'red' },
  sent: { of: Check, color: 'quiet' },
  delivered: { of: CheckCheck, color: 'quiet' },
  read: { of: CheckCheck, color: 'pink', bold: true },
} as const;

/** The ticks, clock or alert of one's own message. Whatever holds it carries the label. */
export function StatusMark({
  status,
  size,
  color = LOOKS[status].color,
}: {
  status: SendStatus;
  size: number;
  color?: ColorName;
}): ReactElement {
  return <Icon {...LOOKS[status]} size={size} color={color} />;
}
