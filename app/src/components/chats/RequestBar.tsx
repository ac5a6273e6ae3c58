import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { space } from '../../theme';
import { RequestAnswers } from './RequestAnswers';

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
