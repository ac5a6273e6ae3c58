import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useTheme } from '../../context/ThemeContext';
import { formatDuration } from '../../i18n/format';
import { type ColorName, TOUCH } from '../../theme';

const STEP_MS = 5000;
const THUMB = 12;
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
  const track = useRef({ left: 0, width: 1 });
  const seek = (ms: number) => onSeek(Math.max(0, Math.min(ms, durationMs)));
  const follow = ({ nativeEvent }: GestureResponderEvent) => {
    const { left, width } = track.current;
    seek(((nativeEvent.pageX - left) / width) * durationMs);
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
      onLayout={({ nativeEvent }) =>
        (track.current.width = nativeEvent.layout.width || 1)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        track.current.left =
          event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      style={styles.scrubber}
    >
      <View style={styles.parts}>
        <View style={[styles.line, { backgroundColor, flex: played }]} />
        <View style={[styles.thumb, { backgroundColor }]} />
        <View
          style={[
            styles.line,
            styles.rest,
            { backgroundColor, flex: 1 - played },
          ]}
        />
      </View>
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
  parts: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  line: { height: 3, borderRadius: 2 },
  rest: { opacity: 0.35 },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB / 2 },
});
