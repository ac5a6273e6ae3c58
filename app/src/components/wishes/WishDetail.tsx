import { mediaUrl, type Wish } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { toastError } from '../../hooks/prompts';
import { useIsMine } from '../../hooks/wishes/useIsMine';
import { openLink } from '../../services/device/links';
import { Picture } from '../../services/device/Picture';
import { radius, space } from '../../theme';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { WishActions } from './WishActions';
import { WishFacts } from './WishFacts';
import { WishOwner } from './WishOwner';

export function WishDetail({ wish }: { wish: Wish }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mine = useIsMine(wish);
  const { link, photoId } = wish;
  const audience =
    wish.visibility === 'circle'
      ? t('wishes.shared')
      : t('wishes.chosen', { count: wish.visibleTo.length });
  return (
    <Column padded>
      {!mine && <WishOwner userId={wish.ownerId} />}
      {photoId !== null && (
        <Picture
          uri={mediaUrl(photoId)}
          label={t('wishes.photo')}
          fit="contain"
          style={styles.photo}
        />
      )}
      <View style={styles.heading}>
        <Text variant="name">{wish.title}</Text>
        <WishFacts large wish={wish} />
      </View>
      {wish.note !== null && <Text selectable>{wish.note}</Text>}
      {link !== null && (
        <Touch role="link" onPress={() => openLink(link).catch(toastError)}>
          <Text color="pink" numberOfLines={3} style={styles.link}>
            {link}
          </Text>
        </Touch>
      )}
      <WishActions wish={wish} />
      <Text variant="caption" color="quiet" center>
        {mine ? audience : t('wishes.secret')}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(colors => ({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    backgroundColor: colors.bubble,
  },
  heading: { gap: space.xs },
  link: { textDecorationLine: 'underline' },
}));
