import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { haptic } from '../../services/device/haptics';
import { GUTTER, radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { Glide } from './Glide';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<T> {
  options: readonly T[];
  titleOf(option: T): string;
  value: T;
  onChange(option: T): void;
}

const RIM = 3;

export function Segments<T extends string>({
  options,
  titleOf,
  value,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  const [width, setWidth] = useState(0);
  const each = width / options.length;
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.track, stacked && styles.wrapping]}
    >
      {width > 0 && !stacked && (
        <Glide
          x={each * options.indexOf(value)}
          style={[styles.thumb, styles.chosen, { width: each - 2 * RIM }]}
        />
      )}
      {options.map(option => (
        <Touch
          key={option}
          role="tab"
          press="button"
          aria-selected={option === value}
          onPress={() => {
            haptic('choose');
            onChange(option);
          }}
          style={[
            stacked ? styles.whole : styles.share,
            stacked && option === value && styles.chosen,
          ]}
        >
          <Text
            variant="pill"
            color={option === value ? 'ink' : 'quiet'}
            center
          >
            {titleOf(option)}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginBottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.chip,
  },
  wrapping: { flexWrap: 'wrap', padding: RIM },
  thumb: { position: 'absolute', top: RIM, bottom: RIM, left: RIM },
  chosen: { borderRadius: radius.card - RIM, backgroundColor: colors.page },
  share: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.card },
  whole: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.md },
}));
