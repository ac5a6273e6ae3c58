import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequest } from '../../hooks/chats/useRequest';
import { space } from '../../theme';
import { formatPhone } from '../../utils/formatPhone';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Who is asking, what accepting means, and the three answers. */
export function RequestAnswers({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { name, accepting, accept, remove, block } = useRequest(chat);
  const { peer } = chat;
  const directText = peer?.deleted
    ? t('chats.requests.deleted')
    : t('chats.requests.direct', { name });
  const groupText = name
    ? t('chats.requests.addedBy', { name })
    : t('chats.requests.added');
  return (
    <View style={styles.panel}>
      {peer?.phone ? (
        <Text variant="rowTitle" selectable style={styles.number}>
          {formatPhone(peer.phone)}
        </Text>
      ) : null}
      <Text variant="preview" color="quiet">
        {peer ? directText : groupText}
      </Text>
      <View style={styles.buttons}>
        {accept && (
          <Button
            small
            title={t('chats.requests.accept')}
            busy={accepting}
            onPress={accept}
            style={styles.button}
          />
        )}
        <Button
          small
          kind="quiet"
          title={t('common.delete')}
          onPress={remove}
          style={styles.button}
        />
        {block && (
          <Button
            small
            kind="danger"
            title={t('chats.block')}
            onPress={block}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingHorizontal: space.lg },
  number: { writingDirection: 'ltr' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  button: { flexGrow: 1 },
});
