import { type Card, mediaUrl } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { succeeds } from '../../hooks/chats/succeeds';
import { cardsApi } from '../../redux/features/wallet/cardsApi';
import { Picture } from '../../services/device/Picture';
import { radius, space } from '../../theme';
import { layout } from '../personal/layout';
import { OwnerActions } from '../personal/OwnerActions';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Column } from '../ui/Column';
import { Screen } from '../ui/Screen';
import { CardCode } from './CardCode';
import { CARD_SHAPE, CardFace } from './CardFace';

export function CardDetail({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [update] = cardsApi.useUpdateCardMutation();
  const [remove] = cardsApi.useDeleteCardMutation();
  const params = { id: card.id };
  const actions = (
    <OwnerActions
      name={card.name}
      onEdit={() => navigation.navigate('CardForm', { cardId: card.id })}
      onDelete={() => remove({ params })}
    />
  );
  return (
    <Screen title={t('wallet.card')} actions={actions}>
      <Column padded>
        <CardFace card={card} style={card.code ? styles.face : styles.whole} />
        {card.code !== null && (
          <CardCode code={card.code} format={card.codeFormat} />
        )}
        <View style={layout.bleed}>
          <ChoiceRow
            role="switch"
            title={t('wallet.favourite')}
            checked={card.favourite}
            onPress={() =>
              succeeds(update({ params, body: { favourite: !card.favourite } }))
            }
          />
        </View>
        {card.photoId !== null && (
          <Picture
            uri={mediaUrl(card.photoId)}
            label={t('wallet.photo')}
            fit="contain"
            style={styles.photo}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  face: { padding: space.lg },
  whole: { padding: space.lg, minHeight: 200 },
  photo: { width: '100%', aspectRatio: CARD_SHAPE, borderRadius: radius.card },
});
