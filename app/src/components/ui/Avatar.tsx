import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Picture } from '../../services/device/Picture';
import { radius } from '../../theme';
import { Icon } from './Icon';
import { PlainView } from './plain';
import { RowText } from './Text';

interface Props {
  name: string | null | undefined;
  url?: string | null;
  size: number;
  /** A white ring, for an avatar on the fill. */
  ringed?: boolean;
}

/** The initial stays underneath, for while the picture loads or if it cannot. */
export function Avatar({ name, url, size, ringed }: Props): ReactElement {
  const styles = useStyles();
  const initial = /[\p{L}\p{Extended_Pictographic}]/u.exec(name ?? '')?.[0];
  return (
    <PlainView
      aria-hidden
      style={[
        styles.disc,
        ringed && styles.ring,
        url ? styles.framing : null,
        { width: size, height: size },
      ]}
    >
      {initial ? (
        <RowText
          color="onFill"
          variant="header"
          allowFontScaling={false}
          style={{ fontSize: Math.max(10, size * 0.38) }}
        >
          {initial.toUpperCase()}
        </RowText>
      ) : (
        <Icon of={User} size={size / 2} color="onFill" />
      )}
      {url ? <Picture uri={url} style={StyleSheet.absoluteFill} /> : null}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  framing: { position: 'relative', overflow: 'hidden' },
  ring: { borderWidth: 2, borderColor: colors.onFill },
}));
