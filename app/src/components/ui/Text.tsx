import type { ReactElement } from 'react';
import { Text as Base, type TextProps } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { type ColorName, typeScale } from '../../theme';
import { PlainText, type PlainTextProps } from './plain';

interface Look {
  variant?: keyof ReturnType<typeof typeScale>;
  color?: ColorName;
  center?: boolean;
}

function useLook<Props extends Look & Pick<TextProps, 'style'>>({
  variant = 'body',
  color = 'ink',
  center,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const colors = useColorStyles();
  return {
    ...rest,
    style: [styles[variant], colors[color], center && styles.center, style],
  };
}

export const Text = (props: Look & TextProps): ReactElement => (
  <Base {...useLook(props)} />
);

/** Text that is cheap enough for a list's rows, and can do no more than PlainText. */
export const RowText = (props: Look & PlainTextProps): ReactElement => (
  <PlainText {...useLook(props)} />
);

const useStyles = makeStyles(() => ({
  ...typeScale(),
  center: { textAlign: 'center' },
}));

const useColorStyles = makeStyles(
  colors =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ) as Record<ColorName, { color: string }>,
);
