import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useWish } from '../../hooks/wishes/useWish';
import { useWishText } from '../../hooks/wishes/useWishText';
import { radius, space } from '../../theme';
import { layout } from '../personal/layout';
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
  const { wish } = useWish(wishId);
  return (
    <Touch
      style={styles.card}
      onPress={() => navigation.navigate('Wish', { wishId })}
      onLongPress={onLongPress}
    >
      <WishPhoto url={wish?.photoUrl} style={styles.photo} />
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          color={wish ? 'ink' : 'quiet'}
          numberOfLines={2}
          style={layout.title}
        >
          {useWishText(wishId)}
        </Text>
        {wish && <WishFacts wish={wish} />}
      </View>
    </Touch>
  );
});

const useStyles = makeStyles(colors => ({
  card: {
    width: 210,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  photo: { width: '100%', height: 104, borderRadius: 0 },
  texts: {
    minHeight: 68,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
