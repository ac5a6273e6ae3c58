import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { makeStyles } from '../../context/ThemeContext';
import { formatBytes, formatPercent } from '../../i18n/format';
import { radius, space } from '../../theme';
import { type Glyph, Icon } from '../ui/Icon';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';

interface Props {
  name: string;
  bytes: number;
  /** In an own bubble. */
  own?: boolean;
  icon?: Glyph;
  /** Of a download, from 0 to 1. */
  progress?: number | null;
}

/** The line under a file's name. */
export const fileFacts = ({ name, bytes, progress }: Props): string =>
  [
    // A long name is cut at its end, which says what it is.
    /\.(\w{1,5})$/.exec(name)?.[1]?.toUpperCase(),
    formatBytes(bytes),
    progress && formatPercent(progress),
  ]
    .filter(Boolean)
    .join(' · ');

export function FileIcon({
  icon = FileText,
  own,
}: {
  icon?: Glyph;
  own?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <PlainView style={[styles.icon, own && styles.ownIcon]}>
      <Icon of={icon} size={20} color={own ? 'onFill' : 'pink'} />
    </PlainView>
  );
}

/** A file's icon, name and size. */
export function FileLabel(file: Props): ReactElement {
  const styles = useStyles();
  const { name, own } = file;
  return (
    <PlainView style={styles.file}>
      <FileIcon icon={file.icon} own={own} />
      <PlainView style={styles.texts}>
        <RowText
          variant="pill"
          color={own ? 'onFill' : 'ink'}
          numberOfLines={2}
        >
          {name}
        </RowText>
        <RowText variant="caption" color={own ? 'onFill' : 'quiet'}>
          {fileFacts(file)}
        </RowText>
      </PlainView>
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  file: {
    flexGrow: 1,
    flexShrink: 1,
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
    borderRadius: radius.small,
    backgroundColor: colors.blush,
  },
  ownIcon: { backgroundColor: colors.washOnFill },
  texts: { flex: 1, gap: 1 },
}));
