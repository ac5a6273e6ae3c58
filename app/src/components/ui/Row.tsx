import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { type ColorName, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

export interface RowProps extends Omit<TouchProps, 'children'> {
  title: string;
  note?: ReactNode;
  icon?: Glyph;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Part of the row: a value, a chevron, a mark. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row. */
  actions?: ReactNode;
  color?: ColorName;
  highlighted?: boolean;
}

/** One line of a list of people, settings or actions. Without `onPress` it only shows. */
export function Row({
  title,
  note,
  icon,
  leading,
  trailing,
  actions,
  color,
  highlighted,
  ...touch
}: RowProps): ReactElement {
  const styles = useStyles();
  const large = useLargeText();
  const lines = leading ? (large ? 6 : 2) : undefined;
  const content = (
    <>
      {leading ?? (icon && <Icon of={icon} color={color ?? 'pink'} />)}
      <View style={styles.texts}>
        <Text
          variant={leading ? 'rowTitle' : 'label'}
          color={color}
          numberOfLines={lines}
          style={styles.start}
        >
          {title}
        </Text>
        {note ? (
          <Text
            variant={leading ? 'preview' : 'caption'}
            color="quiet"
            numberOfLines={lines}
            style={styles.start}
          >
            {note}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  const main = [
    styles.main,
    leading ? styles.withAvatar : null,
    actions ? styles.withActions : null,
    large && styles.roomy,
  ];
  return (
    <View style={[styles.row, highlighted && styles.highlighted]}>
      {touch.onPress ? (
        <Touch {...touch} style={main}>
          {content}
        </Touch>
      ) : (
        <View style={main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    backgroundColor: colors.page,
  },
  highlighted: { backgroundColor: colors.blush },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: 13,
  },
  withAvatar: { gap: space.md, paddingVertical: space.sm },
  withActions: { paddingRight: space.sm },
  // Buttons that would squeeze large text go below it.
  roomy: { minWidth: '70%' },
  texts: { flex: 1, gap: 2 },
  start: { textAlign: 'left' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: 'auto',
    paddingRight: space.lg,
  },
}));
