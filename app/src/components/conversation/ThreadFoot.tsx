import type { Chat } from '@kith/protocol';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useBlocking } from '../../hooks/circle/useBlocking';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { space } from '../../theme';
import { RequestBar } from '../chats/RequestAnswers';
import { RemovedNote } from '../circle/RemovedNote';
import { SharingQuestion } from '../groups/SharingQuestion';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Composer, type ComposerHandle } from './Composer';

function CannotWrite({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { title: name } = useChatIdentity(chat);
  const { unblock } = useBlocking();
  const blockedId = chat.peer?.deleted ? undefined : chat.peer?.id;
  return (
    <View style={styles.reason}>
      <Text color="quiet" center>
        {blockedId
          ? t('conversation.composer.blocked', { name })
          : t('conversation.composer.deleted')}
      </Text>
      {blockedId && (
        <Button
          small
          kind="outline"
          title={t('chats.unblock')}
          onPress={() => unblock(blockedId)}
        />
      )}
    </View>
  );
}

function AdminsPost(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.reason}>
      <Text color="quiet" center>
        {t('groupRules.onlyAdminsPost')}
      </Text>
    </View>
  );
}

/** The composer, or what stands in its place. */
export function ThreadFoot({
  chat,
  composer,
}: {
  chat: Chat;
  composer: Ref<ComposerHandle>;
}): ReactElement {
  const { canWrite, canPost } = useThreadScope();
  if (canWrite && !canPost) return <AdminsPost />;
  if (canWrite) {
    return (
      <>
        {chat.sharesNumber === null && <SharingQuestion chat={chat} />}
        {chat.peer && <RemovedNote person={chat.peer} />}
        <Composer ref={composer} chatId={chat.id} />
      </>
    );
  }
  return chat.request ? (
    <RequestBar chat={chat} />
  ) : (
    <CannotWrite chat={chat} />
  );
}

const styles = StyleSheet.create({
  reason: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
});
