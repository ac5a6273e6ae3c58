import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { formatPercent } from '../../i18n/format';
import { radius, space } from '../../theme';
import { CheckRing } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  text: string;
  votes: number;
  /** How many have voted in the poll. */
  voters: number;
  chosen: boolean;
  multiple: boolean;
  /** Absent where the user cannot vote. */
  onPress?: () => void;
  onLongPress?: () => void;
}

/** One option, over a bar for its share of the voters. */
export function BallotLine({
  text,
  votes,
  voters,
  chosen,
  multiple,
  ...touch
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const percent = voters > 0 ? Math.round((100 * votes) / voters) : 0;
  const content = (
    <>
      <View style={[styles.bar, { width: `${percent}%` }]} />
      {(touch.onPress || chosen) && (
        <CheckRing
          checked={chosen}
          style={[styles.ring, multiple && styles.box]}
        />
      )}
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      {voters > 0 && (
        <Text
          variant="section"
          color={chosen ? 'pink' : 'quiet'}
          style={styles.share}
        >
          {formatPercent(percent / 100)}
        </Text>
      )}
    </>
  );
  const label = `${text}, ${t('polls.votes', { count: votes })}`;
  const style = [styles.line, chosen && styles.chosen];
  return touch.onPress ? (
    <Touch
      {...touch}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      label={label}
      style={style}
    >
      {content}
    </Touch>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: colors.canvas,
    backgroundColor: colors.canvas,
    overflow: 'hidden',
  },
  chosen: { borderColor: colors.pink },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.blush,
  },
  ring: { marginLeft: 10 },
  box: { borderRadius: radius.joint },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    textAlign: 'left',
  },
  share: { paddingRight: 10 },
}));
