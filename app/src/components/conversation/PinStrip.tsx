import Pin from 'lucide-react-native/icons/pin';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { needQuoted } from '../../redux/features/messages/messageThunks';
import {
  selectMissingPinIds,
  selectPins,
} from '../../redux/features/messages/pins';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

/** Shows one of a chat's pins. A tap jumps to it, and brings up the next. */
export const PinStrip = memo(function PinStrip({ chatId }: { chatId: string }) {
  const t = useTranslate();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { jumpTo } = useThreadScope();
  const pins = useAppSelector(state => selectPins(state, chatId), shallowEqual);
  const missing = useAppSelector(
    state => selectMissingPinIds(state, chatId),
    shallowEqual,
  );
  useEffect(
    () => missing.forEach(id => dispatch(needQuoted(id))),
    [dispatch, missing],
  );

  // A new pin starts the round again.
  const [turn, setTurn] = useState({ newestId: '', at: 0 });
  const newestId = pins[0]?.id ?? '';
  const at = turn.newestId === newestId ? turn.at % pins.length : 0;
  const pin = pins[at];
  const text = useMessageWording(pin);
  if (!pin) return null;

  return (
    <Touch
      shaded
      style={styles.strip}
      onPress={() => {
        jumpTo(pin.seq);
        setTurn({ newestId, at: at + 1 });
      }}
    >
      <View style={styles.dashes}>
        {pins.map(({ id }) => (
          <View
            key={id}
            style={[styles.dash, id === pin.id && styles.current]}
          />
        ))}
      </View>
      <View style={styles.lines}>
        <Text
          variant="caption"
          color="pink"
          numberOfLines={1}
          style={styles.label}
        >
          {pins.length > 1
            ? t('keeping.pinnedOf', { number: at + 1, count: pins.length })
            : t('keeping.pinned')}
        </Text>
        <Text variant="preview" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
      <Icon of={Pin} size={18} color="quiet" />
    </Touch>
  );
});

const useStyles = makeStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  dashes: { alignSelf: 'stretch', width: 3, gap: 2 },
  dash: {
    flex: 1,
    borderRadius: 2,
    backgroundColor: colors.track,
    opacity: 0.4,
  },
  current: { backgroundColor: colors.accent, opacity: 1 },
  lines: { flex: 1, minWidth: 0, gap: 1 },
  label: { fontWeight: '700' },
  text: { textAlign: 'left' },
}));
