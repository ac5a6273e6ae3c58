import { CROPPED_RATIO } from '@kith/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { isTall, type Sized } from '../../services/media/renditions';
import { radius } from '../../theme';
import { ALBUM_TILES, albumRows } from '../../utils/media/picks';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';

const GAP = 2;

/** A long screenshot by itself gets a larger tile, in which its top can be read. */
const isPage = (items: Sized[]): boolean =>
  items.length === 1 && isTall(items[0]!);

export const albumWidth = (items: Sized[]): number =>
  items.length > 1 || isPage(items) ? 260 : 210;

export interface AlbumCell {
  /** The play button that suits it. */
  disc: number;
  /** How many pictures follow it unseen. */
  more: number;
}

interface Props<T> {
  items: T[];
  cell(item: T, place: AlbumCell): ReactNode;
  /** Drawn over all of it. */
  children?: ReactNode;
}

/** One picture is a square, and several are rows. The size is known before any has loaded. */
export function Album<T extends Sized>({
  items,
  cell,
  children,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const alone = isPage(items) ? styles.page : styles.square;
  return (
    <PlainView style={[styles.album, isPage(items) && styles.edged]}>
      {albumRows(items).map((row, rowIndex) => (
        <PlainView
          key={rowIndex}
          style={[styles.row, items.length > 1 ? styles.wide : alone]}
        >
          {row.map((item, index) => {
            const last = rowIndex === 1 && index === 1;
            const more = last ? Math.max(0, items.length - ALBUM_TILES) : 0;
            const disc = row.length === 1 ? 52 : 36;
            return (
              <PlainView key={index} style={styles.cell}>
                {cell(item, { disc: more > 0 ? 0 : disc, more })}
                {more > 0 && (
                  <PlainView
                    aria-hidden
                    style={[StyleSheet.absoluteFill, styles.more]}
                  >
                    <RowText variant="name" color="white">
                      +{more}
                    </RowText>
                  </PlainView>
                )}
              </PlainView>
            );
          })}
        </PlainView>
      ))}
      {children}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  album: {
    position: 'relative',
    gap: GAP,
    borderRadius: radius.media,
    overflow: 'hidden',
  },
  // Most screenshots have the colour of the page.
  edged: { borderWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', gap: GAP },
  square: { aspectRatio: 1 },
  page: { aspectRatio: 1 / CROPPED_RATIO },
  wide: { aspectRatio: 2 },
  cell: { position: 'relative', flex: 1 },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
}));
