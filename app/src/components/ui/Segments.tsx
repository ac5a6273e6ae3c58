import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<T> {
  options: readonly T[];
  titleOf(option: T): string;
  value: T;
  onChange(option: T): void;
}

export function Segments<T extends string>({
  options,
  titleOf,
  value,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {options.map(option => (
        <Touch
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.active]}
        >
          <Text
            variant="section"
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
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
  segment: { flex: 1, borderBottomWidth: 2.5, borderColor: 'transparent' },
  active: { borderColor: colors.ink },
}));
