import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  groups: string[];
  label: string;
  /** Each group on a tile of its own, for a code to copy by hand. */
  tiled?: boolean;
}

/** A long code, three groups across. */
export function CodeCells({ groups, label, tiled }: Props): ReactElement {
  const styles = useStyles();
  const large = useLargeText();
  // One line of small digits would look like a button.
  const variant = groups.length < 3 ? 'hero' : tiled ? 'name' : 'sheetTitle';
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      {groups.map((group, at) => (
        <View
          key={at}
          style={[styles.cell, large && styles.wide, tiled && styles.tile]}
        >
          <Text variant={variant} style={styles.code}>
            {group}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.sheet },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  wide: { flexBasis: '60%' },
  tile: {
    minHeight: 50,
    borderRadius: radius.media,
    backgroundColor: colors.page,
  },
  code: { fontWeight: '700', letterSpacing: 2, fontVariant: ['tabular-nums'] },
}));
