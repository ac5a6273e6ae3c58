import type { Message } from '@kith/protocol';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { radius } from '../../theme';
import { countReactions, reactionOf } from '../../utils/conversation/reactions';
import { RowText } from '../ui/Text';
import { Touch } from '../ui/Touch';

const EMOJI_SHOWN = 3;

interface Props {
  message: Message;
  style: StyleProp<ViewStyle>;
  onLongPress(): void;
}

/** One pill over a bubble's lower edge: the most used emoji, and how many people reacted. */
export function Reactions({
  message,
  style,
  onLongPress,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { myId, showReactors } = useThreadScope();
  const { reactions } = message;
  const counts = countReactions(reactions);
  const list = counts.map(({ emoji, count }) => `${emoji} ${count}`).join(', ');
  const shown = counts.slice(0, EMOJI_SHOWN).map(({ emoji }) => emoji);
  const total = reactions.length > 1 ? ` ${reactions.length}` : '';
  return (
    <Touch
      label={t('conversation.reactions.summary', { list })}
      press="button"
      onPress={() => showReactors(message)}
      onLongPress={onLongPress}
      style={[styles.target, style]}
    >
      <RowText
        variant="section"
        style={[styles.pill, !!reactionOf(reactions, myId) && styles.mine]}
      >
        {shown.join('') + total}
      </RowText>
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  // A thumb's height to the touch, and a pill's to the eye.
  target: {
    alignItems: 'center',
    marginTop: -15,
    marginBottom: -9,
    paddingVertical: 10,
  },
  pill: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  mine: { backgroundColor: colors.blush },
}));
