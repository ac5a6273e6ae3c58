import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useRequest } from '../../hooks/chats/useRequest';
import { space } from '../../theme';
import { AnswerPanel } from './AnswerPanel';

/** Who is asking, what accepting means, and the three answers. */
export function RequestAnswers({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { name, remove, ...answers } = useRequest(chat);
  const { peer } = chat;
  const directText = peer?.deleted
    ? t('chats.requests.deleted')
    : t('chats.requests.direct', { name });
  const groupText = name
    ? t('chats.requests.addedBy', { name })
    : t('chats.requests.added');
  return (
    <AnswerPanel
      {...answers}
      phone={peer?.phone}
      text={peer ? directText : groupText}
      refusal={t('common.delete')}
      refuse={remove}
    />
  );
}

/** Stands in for the composer until a request is accepted. */
export function RequestBar({ chat }: { chat: Chat }): ReactElement {
  return (
    <View style={useStyles().bar}>
      <RequestAnswers chat={chat} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
