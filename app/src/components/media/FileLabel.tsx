import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { formatBytes, formatNumber } from '../../i18n/format';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  name: string;
  bytes: number;
  /** In an own bubble. */
  own?: boolean;
  /** Of a download, from 0 to 1. */
  progress?: number | null;
}

export const formatPercent = (fraction: number): string =>
  formatNumber(fraction, { style: 'percent' });

/** A file's icon, name and size. */
export function FileLabel({ name, bytes, own, progress }: Props): ReactElement {
  const styles = useStyles();
  const facts = [
    // A long name is cut at its end, which says what it is.
    /\.(\w{1,5})$/.exec(name)?.[1]?.toUpperCase(),
    formatBytes(bytes),
    progress && formatPercent(progress),
  ];
  return (
    <View style={styles.file}>
      <View style={[styles.icon, own && styles.ownIcon]}>
        <Icon of={FileText} size={20} color={own ? 'onFill' : 'pink'} />
      </View>
      <View style={styles.texts}>
        <Text
          variant="section"
          color={own ? 'onFill' : 'ink'}
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text variant="caption" color={own ? 'onFill' : 'quiet'}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.xs,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.blush,
  },
  ownIcon: { backgroundColor: colors.washOnFill },
  texts: { flex: 1, gap: 1 },
}));
