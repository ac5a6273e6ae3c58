import {
  type Chat,
  editProblem,
  mayDeleteForEveryone,
  type Message,
} from '@kith/protocol';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { copyAndSay } from '../../hooks/chats/copyAndSay';
import { useExcerpt } from '../../hooks/conversation/useExcerpt';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { confirm, toastError } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { deleteMessage } from '../../redux/features/outbox/outboxThunks';
import { radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import type { Action } from '../ui/ActionSheet';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { EmojiPill, type ReactingProps } from './EmojiPickers';

function Tile({ title, icon, destructive, onPress }: Action): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      onPress={onPress}
      style={[styles.tile, useLargeText() && styles.wide]}
    >
      <View style={styles.tileIcon}>
        <Icon of={icon} color={destructive ? 'red' : 'pink'} />
      </View>
      <Text
        variant="caption"
        color={destructive ? 'red' : 'ink'}
        center
        style={styles.tileTitle}
      >
        {title}
      </Text>
    </Touch>
  );
}

interface Props extends ReactingProps {
  chat: Chat;
  onEdit(message: Message): void;
  onShow(kind: 'emoji' | 'forward' | 'receipts'): void;
}

/** What a long press offers: reactions, the four common actions, then the rarer ones. */
export function MessageMenu({
  chat,
  message,
  onClose,
  onReact,
  onEdit,
  onShow,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { myId, canWrite, request, quote } = useThreadScope();
  const excerpt = useExcerpt(message.id);
  const { text } = message;
  const present = !message.deleted;
  const answerable = present && canWrite;
  const closing = (act: () => unknown) => (): void => {
    onClose();
    act();
  };

  async function remove(scope: 'me' | 'everyone'): Promise<void> {
    const sure = await confirm({
      title: t(`conversation.confirm.${scope}`),
      text: t(`conversation.confirm.${scope}Text`),
      action: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      await dispatch(deleteMessage(message.id, scope)).catch(toastError);
    }
  }

  return (
    <Sheet title={excerpt.name} onClose={onClose}>
      <Text color="quiet" numberOfLines={2} style={styles.excerpt}>
        {excerpt.text}
      </Text>
      {answerable && (
        <EmojiPill
          message={message}
          onReact={onReact}
          onMore={() => onShow('emoji')}
        />
      )}
      <View style={styles.tiles}>
        {answerable && (
          <Tile
            title={t('conversation.menu.quote')}
            icon={Reply}
            onPress={closing(() => quote(message))}
          />
        )}
        {present && !request && (
          <Tile
            title={t('conversation.menu.forward')}
            icon={Forward}
            onPress={() => onShow('forward')}
          />
        )}
        {text ? (
          <Tile
            title={t('common.copy')}
            icon={Copy}
            onPress={closing(() => copyAndSay(text))}
          />
        ) : null}
        <Tile
          destructive
          title={t('conversation.menu.deleteForMe')}
          icon={Trash}
          onPress={closing(() => remove('me'))}
        />
      </View>
      {answerable && !editProblem(message, myId, Date.now()) && (
        <Row
          title={t('common.edit')}
          icon={Pencil}
          onPress={closing(() => onEdit(message))}
        />
      )}
      {present && message.senderId === myId && (
        <Row
          title={t('conversation.menu.receipts')}
          icon={CheckCheck}
          onPress={() => onShow('receipts')}
        />
      )}
      {present && mayDeleteForEveryone(message, myId, chat) && (
        <Row
          title={t('conversation.menu.deleteForEveryone')}
          icon={UsersRound}
          color="red"
          onPress={closing(() => remove('everyone'))}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(colors => ({
  excerpt: {
    marginHorizontal: space.xl,
    marginBottom: space.md,
    textAlign: 'left',
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
  tile: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  wide: { width: '50%' },
  tileIcon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.blush,
  },
  tileTitle: { alignSelf: 'stretch', fontWeight: '500' },
}));
