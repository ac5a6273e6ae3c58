import { mediaUrl, type Wish } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { toastError } from '../../hooks/prompts';
import { useIsMine } from '../../hooks/wishes/useIsMine';
import { openLink } from '../../services/device/links';
import { Picture } from '../../services/device/Picture';
import { radius } from '../../theme';
import { layout } from '../personal/layout';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { WishActions } from './WishActions';
import { WishFacts } from './WishFacts';
import { WishOwner } from './WishOwner';

export function WishDetail({ wish }: { wish: Wish }): ReactElement {
  const { t } = useTranslation();
  const mine = useIsMine(wish);
  const { link, photoId } = wish;
  const audience =
    wish.visibility === 'circle'
      ? t('wishes.shared')
      : t('wishes.chosen', { count: wish.visibleTo.length });
  return (
    <ScrollView
      contentContainerStyle={layout.page}
      keyboardShouldPersistTaps="handled"
    >
      {!mine && <WishOwner userId={wish.ownerId} />}
      {photoId !== null && (
        <Picture
          uri={mediaUrl(photoId)}
          label={t('wishes.photo')}
          fit="contain"
          style={styles.photo}
        />
      )}
      <Text variant="name">{wish.title}</Text>
      <WishFacts wish={wish} />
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
  link: { textDecorationLine: 'underline' },
});
