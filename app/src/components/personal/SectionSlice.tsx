import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { GUTTER, radius, space } from '../../theme';
import { Surface } from '../ui/Surface';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row of a group on the canvas that is too long to be drawn whole. */
export function SectionSlice({ first, last, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <View style={first && styles.withoutHairline}>
        <Surface of="page" grouped>
          {children}
        </Surface>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  slice: {
    marginHorizontal: GUTTER,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  withoutHairline: { marginTop: -1 },
}));
