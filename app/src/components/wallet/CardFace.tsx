import type { Card } from '@kith/protocol';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { GUTTER, radius, space } from '../../theme';
import { inkOn } from '../../utils/wallet/colours';
import { layout } from '../personal/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A plastic card's width over its height. */
export const CARD_SHAPE = 1.586;

interface Props {
  card: Card;
  /** How many lines its name and issuer may each take. */
  lines?: number;
  style?: ViewStyle;
}

export function CardFace({ card, lines, style }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = inkOn(card.colour);
  const text = { color, numberOfLines: lines, style: layout.title };
  return (
    <View style={[styles.face, { backgroundColor: card.colour }, style]}>
      <View style={styles.top}>
        <View style={layout.grow}>
          <Text variant="header" {...text}>
            {card.name}
          </Text>
          {card.issuer !== '' && (
            <Text variant="preview" {...text}>
              {card.issuer}
            </Text>
          )}
        </View>
        {card.favourite && <Icon of={Star} size={20} color={color} filled />}
      </View>
      <Text variant="section" {...text}>
        {card.last4 ? `•••• ${card.last4}` : t(`wallet.types.${card.type}`)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  face: {
    justifyContent: 'space-between',
    gap: space.sm,
    padding: GUTTER,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  top: { flexDirection: 'row', gap: space.xs },
}));
