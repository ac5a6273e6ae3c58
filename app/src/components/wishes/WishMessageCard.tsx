import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useWish, useWishText } from '../../hooks/wishes/useWish';
import { radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { layout } from '../personal/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { WishFacts } from './WishFacts';
import { WishPhoto } from './WishPhoto';

interface Props {
  wishId: string;
  onLongPress?: () => void;
}

/** A wish in a chat. It is as tall while it loads, so that the thread does not jump. */
export const WishMessageCard = memo(function WishMessageCard({
  wishId,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const stacked = useLargeText();
  const { wish } = useWish(wishId);
  const text = useWishText(wishId);
  const open = (): void => navigation.navigate('Wish', { wishId });
  if (wish === null) {
    return (
      <Touch onPress={open} onLongPress={onLongPress}>
        <View style={[styles.outlined, styles.pill]}>
          <Icon of={Gift} size={15} color="quiet" />
          <Text variant="preview" color="quiet" style={layout.title}>
            {text}
          </Text>
        </View>
      </Touch>
    );
  }
  return (
    <Touch
      style={[styles.outlined, styles.card, !stacked && layout.line]}
      onPress={open}
      onLongPress={onLongPress}
    >
      <WishPhoto url={wish?.photoUrl} />
      <View style={!stacked && layout.grow}>
        <Text
          variant="rowTitle"
          color={wish ? 'ink' : 'quiet'}
          numberOfLines={2}
          style={layout.title}
        >
          {text}
        </Text>
        {wish && <WishFacts wish={wish} />}
      </View>
    </Touch>
  );
});

const useStyles = makeStyles(colors => ({
  outlined: {
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  card: { width: 240, maxWidth: '100%', gap: space.sm, padding: space.sm },
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 7,
  },
}));
