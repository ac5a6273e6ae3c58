import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useWide } from '../../hooks/useWide';
import { space } from '../../theme';
import { Text } from '../ui/Text';

const MARK =
  'M12 2A10 10 0 1 1 7.4 20.9L2 22L3.1 16.6A10 10 0 0 1 12 2ZM12 17L7.9 12.9A2.8 2.8 0 0 1 12 9.1A2.8 2.8 0 0 1 16.1 12.9Z';

/** The head of a sign-in step. */
export function Welcome({
  title,
  text,
  logo,
}: {
  title: string;
  text: string;
  logo?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const wide = useWide();
  return (
    <View style={[styles.head, wide && styles.lower]}>
      {logo && (
        <Svg
          aria-hidden
          width={88}
          height={88}
          viewBox="-9 -9 42 42"
          style={styles.logo}
        >
          <Circle cx={12} cy={12} r={21} fill={colors.fill} />
          <Path d={MARK} fill={colors.onFill} fillRule="evenodd" />
        </Svg>
      )}
      <Text role="heading" variant="hero" center>
        {title}
      </Text>
      <Text color="quiet" center>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    gap: space.sm,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
  },
  lower: { paddingTop: 96 },
  logo: { alignSelf: 'center', marginBottom: space.md },
});
