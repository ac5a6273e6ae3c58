import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, useTheme } from '../../context/ThemeContext';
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
  emblem,
}: {
  title: string;
  text: string;
  logo?: boolean;
  /** Stands in the logo's place. */
  emblem?: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const wide = useWide();
  return (
    <View style={[styles.head, logo && (wide ? styles.lowest : styles.lower)]}>
      {emblem ? <View style={styles.emblem}>{emblem}</View> : null}
      {logo && !emblem && (
        <View style={styles.logo}>
          <Svg aria-hidden width={48} height={48} viewBox="0 0 24 24">
            <Path d={MARK} fill={colors.onFill} fillRule="evenodd" />
          </Svg>
        </View>
      )}
      <Text role="heading" variant="hero" center={logo}>
        {title}
      </Text>
      <Text color="quiet" center={logo}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  head: { gap: space.sm, paddingVertical: space.sm },
  lower: { paddingTop: 48, paddingBottom: space.lg },
  lowest: { paddingTop: 120, paddingBottom: space.lg },
  emblem: { alignSelf: 'center', marginBottom: space.lg },
  logo: {
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.lg,
    borderRadius: 26,
    backgroundColor: colors.fill,
    boxShadow: `0 10px 28px ${colors.accent}66`,
  },
}));
