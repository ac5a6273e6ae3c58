import type { CodeFormat } from '@kith/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Platform, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { textSize } from '../../theme/textSize';
import {
  drawCode,
  type DrawnFormat,
  sizeWithin,
} from '../../utils/wallet/drawCode';
import { Text } from '../ui/Text';

interface Props<Format> {
  code: string;
  format: Format;
}

function Drawn({ code, format }: Props<DrawnFormat>): ReactElement {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const drawing = useMemo(() => drawCode(code, format), [code, format]);
  const size = sizeWithin(drawing, room, PixelRatio.get());
  const marginLeft = PixelRatio.roundToNearestPixel((room - size.width) / 2);
  return (
    <View
      accessible
      role="img"
      aria-label={t(format === 'qr' ? 'wallet.qrCode' : 'wallet.barcode')}
      // A browser reports 0 while another screen covers this one.
      onLayout={({ nativeEvent: { layout } }) =>
        setRoom(last => layout.width || last)
      }
    >
      <View style={[size, { marginLeft }]}>
        {room > 0 && (
          <SvgXml {...size} xml={drawing.svg} preserveAspectRatio="none" />
        )}
      </View>
    </View>
  );
}

/** A card's code, to hold up at a till: black on white in both themes. */
export function CardCode({ code, format }: Props<CodeFormat>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {format !== 'text' && <Drawn code={code} format={format} />}
      <Text selectable center color="black" style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  // A drawing brings its own margins at the sides.
  panel: {
    gap: space.lg,
    paddingVertical: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  code: {
    paddingHorizontal: space.lg,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: textSize(18),
    lineHeight: textSize(24),
  },
}));
