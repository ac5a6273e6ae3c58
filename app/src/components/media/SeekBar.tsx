import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useTheme } from '../../context/ThemeContext';
import { formatDuration } from '../../i18n/format';
import { type ColorName, TOUCH } from '../../theme';
import { PlainView } from '../ui/plain';

const STEP_MS = 5000;
const BAR = 3;
const BAR_GAP = 2;
/**
 * From 4 to 28: quick beats inside a slow swell, as in speech. The length picks
 * the pattern, so each note has its own. It is not the note's loudness.
 */
function heightOf(index: number, durationMs: number): number {
  const beat = Math.sin(index * (1.9 + (durationMs % 7) / 10) + durationMs);
  const swell = Math.sin(index * 0.45 + durationMs / 3);
  return Math.round(16 + 6 * (beat + swell));
}
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface Props {
  positionMs: number;
  durationMs: number;
  color: ColorName;
  onSeek(positionMs: number): void;
}

/** Moves by a tap, a drag, the arrow keys or a screen reader's swipe. */
export function SeekBar({
  positionMs,
  durationMs,
  color,
  onSeek,
}: Props): ReactElement {
  const t = useTranslate();
  const backgroundColor = useTheme().colors[color];
  const left = useRef(0);
  const [width, setWidth] = useState(1);
  const seek = (ms: number) => onSeek(Math.max(0, Math.min(ms, durationMs)));
  const follow = ({ nativeEvent }: GestureResponderEvent) => {
    seek(((nativeEvent.pageX - left.current) / width) * durationMs);
  };
  const inBrowsers = {
    onKeyDown(event: KeyboardEvent) {
      const steps = KEY_STEPS[event.key];
      if (!steps) return;
      event.preventDefault();
      seek(positionMs + steps * STEP_MS);
    },
  };
  const played = Math.min(1, positionMs / (durationMs || 1));
  const bars = Math.floor((width + BAR_GAP) / (BAR + BAR_GAP));

  return (
    <View
      {...inBrowsers}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('media.scrubber')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.round((played * durationMs) / 1000)}
      aria-valuetext={formatDuration(positionMs)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seek(positionMs + (actionName === 'increment' ? STEP_MS : -STEP_MS))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      style={styles.scrubber}
    >
      <PlainView style={styles.bars}>
        {Array.from({ length: bars }, (_, index) => (
          <PlainView
            key={index}
            style={[
              styles.bar,
              index >= played * bars && styles.rest,
              {
                backgroundColor,
                height: heightOf(index, Math.round(durationMs)),
              },
            ]}
          />
        ))}
      </PlainView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: {
    flex: 1,
    minWidth: TOUCH,
    height: TOUCH,
    justifyContent: 'center',
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BAR_GAP,
    pointerEvents: 'none',
  },
  bar: { width: BAR, borderRadius: BAR / 2 },
  rest: { opacity: 0.45 },
});
