import type { Message } from '@kith/protocol';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSelectedMessages } from '../../context/SelectedMessages';
import { makeStyles } from '../../context/ThemeContext';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import {
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { haptic } from '../../services/device/haptics';
import { space } from '../../theme';
import { CheckRing } from '../ui/ChoiceRow';
import { PlainView } from '../ui/plain';
import { Touch } from '../ui/Touch';

const RING_ROOM = 32;

/** Covers the row, so that a tap anywhere on it ticks it and opens nothing. */
function Tick({
  message,
  checked,
}: {
  message: Message;
  checked: boolean;
}): ReactElement {
  const styles = useStyles();
  const { toggle } = useSelectedMessages();
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      label={useMessageWording(message)}
      onPress={() => {
        haptic('choose');
        toggle(message);
      }}
      style={[StyleSheet.absoluteFill, styles.tick]}
    >
      <CheckRing checked={checked} />
    </Touch>
  );
}

/** A message's row, with a check ring while any message is selected. Nothing changes its height. */
export function Selectable({
  item,
  own,
  children,
}: PropsWithChildren<{ item: ThreadMessage; own: boolean }>): ReactElement {
  const styles = useStyles();
  const { messages } = useSelectedMessages();
  const selecting = messages.length > 0;
  const checked = messages.some(({ id }) => id === item.id);
  return (
    <PlainView style={[selecting && styles.clipped, checked && styles.checked]}>
      <PlainView style={selecting && [styles.covered, !own && styles.aside]}>
        {children}
      </PlainView>
      {selecting && isStored(item) && !item.deleted && !item.seal?.problem && (
        <Tick message={item} checked={checked} />
      )}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  clipped: { overflow: 'hidden' },
  checked: { backgroundColor: colors.blush },
  covered: { pointerEvents: 'none' },
  aside: { transform: [{ translateX: RING_ROOM }] },
  tick: { minHeight: 0, alignItems: 'flex-start', paddingLeft: space.md },
}));
