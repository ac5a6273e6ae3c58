import type { Card } from '@kith/protocol';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { succeeds } from '../../hooks/prompts';
import { cardsApi } from '../../redux/features/wallet/cardsApi';
import { keepAwake } from '../../services/device/keepAwake';
import { Picture } from '../../services/device/Picture';
import { CARDS, detailOf } from '../../services/media/renditions';
import { GUTTER, radius, space } from '../../theme';
import { OwnerActions } from '../personal/OwnerActions';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { CardCode } from './CardCode';
import { CARD_SHAPE, CardFace } from './CardFace';

export function CardDetail({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [update] = cardsApi.useUpdateCardMutation();
  const [remove] = cardsApi.useDeleteCardMutation();
  useFocusEffect(keepAwake);
  const params = { id: card.id };
  const actions = (
    <OwnerActions
      name={card.name}
      onEdit={() => navigation.navigate('CardForm', { cardId: card.id })}
      onDelete={() => remove({ params })}
    />
  );
  return (
    <Screen canvas title={t('wallet.card')} actions={actions}>
      <Column>
        <View style={styles.part}>
          <CardFace
            card={card}
            style={card.code ? styles.face : styles.whole}
          />
          {card.code !== null && (
            <CardCode code={card.code} format={card.codeFormat} />
          )}
          {card.photoId !== null && (
            <Picture
              uri={detailOf(card.photoId, CARDS)}
              label={t('wallet.photo')}
              fit="contain"
              style={styles.photo}
            />
          )}
        </View>
        <Section>
          <ChoiceRow
            role="switch"
            icon={Star}
            tint="amber"
            title={t('wallet.favourite')}
            checked={card.favourite}
            onPress={() =>
              succeeds(update({ params, body: { favourite: !card.favourite } }))
            }
          />
        </Section>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.sm },
  face: { padding: space.lg },
  whole: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    minHeight: 220,
    padding: space.lg,
  },
  photo: { width: '100%', aspectRatio: CARD_SHAPE, borderRadius: radius.card },
});
