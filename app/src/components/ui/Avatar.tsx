import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Picture } from '../../services/device/Picture';
import { radius } from '../../theme';
import { avatarColor } from '../../theme/people';
import { Icon } from './Icon';
import { PlainView } from './plain';
import { RowText } from './Text';

interface Props {
  /** The person's or the group's, which picks the colour. Without one, the name does. */
  id?: string | null;
  name: string | null | undefined;
  url?: string | null;
  size: number;
}

/** The initial stays underneath, for while the picture loads or if it cannot. */
export function Avatar({ id, name, url, size }: Props): ReactElement {
  const initial = /[\p{L}\p{Extended_Pictographic}]/u.exec(name ?? '')?.[0];
  const ground = { backgroundColor: avatarColor(id ?? name ?? '') };
  return (
    <PlainView
      aria-hidden
      style={[
        styles.disc,
        url ? styles.framing : ground,
        { width: size, height: size },
      ]}
    >
      {url ? <PlainView style={[styles.beneath, ground]} /> : null}
      {initial ? (
        <RowText
          color="onFill"
          variant="header"
          allowFontScaling={false}
          style={{ fontSize: Math.max(10, size * 0.4) }}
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

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  framing: { position: 'relative', overflow: 'hidden', zIndex: 0 },
  // Smaller than the picture, or its colour would show at the rim.
  beneath: {
    position: 'absolute',
    inset: 1,
    zIndex: -1,
    borderRadius: radius.round,
  },
});
