import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { space } from '../../theme';
import { QrCode } from './QrCode';

export const QR_FACE_SIZE = 76;

interface Props {
  value: string;
  label: string;
  /** An avatar of `QR_FACE_SIZE`, set into the top edge. */
  face?: ReactNode;
}

/** A QR code to hold up to someone. */
export function QrCard({ value, label, face }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.poster}>
      {face ? <View style={styles.face}>{face}</View> : null}
      <View style={[styles.panel, Boolean(face) && styles.underFace]}>
        <QrCode value={value} label={label} />
      </View>
    </View>
  );
}

const RADIUS = QR_FACE_SIZE / 2 + space.xs;

const useStyles = makeStyles(colors => ({
  poster: {
    alignSelf: 'center',
    alignItems: 'center',
    padding: space.lg,
    borderRadius: 36,
    backgroundColor: colors.accent,
  },
  face: {
    zIndex: 1,
    marginBottom: -RADIUS,
    padding: space.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.white,
  },
  panel: { padding: space.md, borderRadius: 26, backgroundColor: colors.white },
  underFace: { paddingTop: RADIUS },
}));
