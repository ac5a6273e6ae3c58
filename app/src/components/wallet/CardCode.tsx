import type { CodeFormat } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { textSize } from '../../theme/textSize';
import { QrCode } from '../ui/QrCode';
import { Text } from '../ui/Text';

interface Props {
  code: string;
  format: CodeFormat;
}

const BAR_HEIGHT = 120;

function Bars({ code, format }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // Every prop is passed, as React ignores the library's `defaultProps`. It
  // places the parts of an EAN-13 code rightly only with bars 2 wide.
  return (
    <View
      accessible
      role="img"
      aria-label={t('wallet.barcode')}
      style={styles.bars}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Barcode
          value={code}
          format={format === 'ean13' ? 'EAN13' : 'CODE128'}
          singleBarWidth={2}
          maxWidth={width}
          height={BAR_HEIGHT}
          lineColor={colors.black}
          backgroundColor={colors.white}
        />
      )}
    </View>
  );
}

/** A card's code, to hold up at a till: black on white in both themes. */
export function CardCode({ code, format }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {format === 'qr' && <QrCode value={code} label={t('wallet.qrCode')} />}
      {(format === 'ean13' || format === 'code128') && (
        <Bars code={code} format={format} />
      )}
      <Text selectable center color="black" style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  panel: {
    alignItems: 'center',
    gap: space.lg,
    padding: space.xxl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  bars: { alignSelf: 'stretch', alignItems: 'center', height: BAR_HEIGHT },
  code: {
    alignSelf: 'stretch',
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: textSize(18),
    lineHeight: textSize(24),
  },
}));
