import {
  choiceOf,
  type NewPoll,
  type Poll,
  tally,
  votersOf,
} from '@kith/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { queueVote } from '../../redux/features/outbox/changeThunks';
import { haptic } from '../../services/device/haptics';
import { radius, space } from '../../theme';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { BallotLine } from './BallotLine';

interface Props {
  /** Null while the poll waits in the outbox. */
  messageId: string | null;
  poll: NewPoll | Poll;
  onLongPress?: () => void;
}

/** A poll in a chat. Tapping one's own choice takes it back. */
export function Ballot({
  messageId,
  poll: given,
  onLongPress,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { myId, canWrite, showVoters } = useThreadScope();
  const poll = 'closed' in given ? given : tally(given, []);
  const { question, multiple, closed } = poll;
  const mine = choiceOf(poll, myId);
  const voters = votersOf(poll).length;
  const open = messageId !== null && canWrite && !closed;

  function toggle(id: string, index: number): void {
    const others = multiple ? mine.filter(one => one !== index) : [];
    haptic('choose');
    dispatch(
      queueVote(id, mine.includes(index) ? others : [...others, index]),
    ).catch(toastError);
  }

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text variant="rowTitle" style={styles.question}>
          {question}
        </Text>
        <Text variant="caption" color="quiet">
          {t(
            closed
              ? 'polls.closed'
              : multiple
                ? 'polls.chooseSeveral'
                : 'polls.chooseOne',
          )}
        </Text>
      </View>
      <View
        role={open && !multiple ? 'radiogroup' : 'group'}
        aria-label={question}
        style={styles.options}
      >
        {poll.options.map(({ text, voterIds }, index) => (
          <BallotLine
            key={index}
            text={text}
            votes={voterIds.length}
            voters={voters}
            multiple={multiple}
            chosen={mine.includes(index)}
            onPress={open ? () => toggle(messageId, index) : undefined}
            onLongPress={onLongPress}
          />
        ))}
      </View>
      <Touch
        disabled={!messageId}
        onPress={() => messageId && showVoters(messageId)}
        onLongPress={onLongPress}
      >
        <Text variant="pill" color="pink" center>
          {voters > 0
            ? t('polls.seeWho', { count: voters })
            : t('polls.noVotes')}
        </Text>
      </Touch>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    paddingHorizontal: 10,
    paddingTop: space.md,
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  heading: { gap: 2, paddingHorizontal: space.xs, paddingBottom: 10 },
  question: { fontWeight: '800' },
  options: { gap: 6 },
}));
