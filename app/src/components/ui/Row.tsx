import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { type ColorName, GUTTER, radius, space, type Tint } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { type Glyph, Icon } from './Icon';
import { Spinner } from './Spinner';
import { useSurface } from './Surface';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touch, type TouchProps } from './Touch';

export interface RowProps extends Omit<TouchProps, 'children'> {
  title: string;
  note?: ReactNode;
  icon?: Glyph;
  /** Puts the icon on a tile of this colour. */
  tint?: Tint;
  /** For a row that leads to another screen. */
  chevron?: boolean;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Part of the row: a value, a chevron, a mark. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row. */
  actions?: ReactNode;
  /** Red, on a red tile. */
  destructive?: boolean;
  color?: ColorName;
  highlighted?: boolean;
}

/** One line of a list of people, settings or actions. Without `onPress` it only shows. */
export function Row({
  title,
  note,
  icon,
  destructive,
  tint = destructive ? 'red' : undefined,
  chevron,
  leading,
  trailing,
  actions,
  color = destructive ? 'red' : undefined,
  highlighted,
  ...touch
}: RowProps): ReactElement {
  const styles = useStyles();
  const large = useLargeText();
  const { ground, grouped } = useSurface();
  const symbol =
    icon &&
    (tint ? (
      <TintedIcon icon={icon} tint={tint} />
    ) : (
      <View style={styles.bare}>
        <Icon of={icon} color={color} />
      </View>
    ));
  const lines = leading ? (large ? 6 : 3) : undefined;
  const content = (
    <>
      {leading ?? symbol}
      <View style={styles.texts}>
        <Text
          variant={leading && !grouped ? 'rowTitle' : 'label'}
          color={color}
          numberOfLines={lines}
          style={styles.start}
        >
          {title}
        </Text>
        {note ? (
          <Text
            variant={leading && !grouped ? 'preview' : 'note'}
            color="quiet"
            numberOfLines={lines}
            style={styles.start}
          >
            {note}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon of={ChevronRight} size={18} color="prompt" />}
    </>
  );
  const main = [
    styles.main,
    grouped && styles.inCard,
    actions ? styles.withActions : null,
    large && styles.roomy,
  ];
  return (
    <View style={[styles.row, styles[highlighted ? 'highlighted' : ground]]}>
      {touch.onPress ? (
        <Touch shaded {...touch} style={main}>
          {content}
        </Touch>
      ) : (
        <View style={main}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
      {grouped && (
        <View
          style={[styles.hairline, leading || icon ? styles.pastSymbol : null]}
        />
      )}
    </View>
  );
}

/** A row that leads on, or that shows a spinner while it works. */
export function LinkRow({
  busy,
  ...row
}: RowProps & { busy?: boolean }): ReactElement {
  const spinner = busy && <Spinner aria-hidden />;
  return (
    <Row
      {...row}
      aria-busy={busy}
      chevron={!busy && !row.destructive}
      trailing={spinner}
    />
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  page: { backgroundColor: colors.page },
  canvas: { backgroundColor: colors.canvas },
  highlighted: { backgroundColor: colors.blush },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  inCard: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  bare: { width: 32, alignItems: 'center' },
  hairline: {
    position: 'absolute',
    top: 0,
    left: GUTTER,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.line,
  },
  pastSymbol: { left: 58 },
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
    paddingRight: GUTTER,
  },
}));
