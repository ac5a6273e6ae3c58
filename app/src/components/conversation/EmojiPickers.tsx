import type { Message } from '@kith/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { radius, space, TOUCH } from '../../theme';
import { EMOJI_GROUPS, QUICK_EMOJI } from '../../utils/conversation/emoji';
import { reactionOf } from '../../utils/conversation/reactions';
import { IconButton } from '../ui/IconButton';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export interface ReactingProps {
  message: Message;
  /** Null takes the reaction back. */
  onReact(emoji: string | null): void;
  onClose(): void;
}

type Choosing = Omit<ReactingProps, 'onClose'>;

/** Choosing one's present reaction again takes it back. */
function Choices({
  emoji,
  message,
  onReact,
  style,
}: Choosing & { emoji: string[]; style?: ViewStyle }): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const mine = reactionOf(message.reactions, useThreadScope().myId);
  return emoji.map(one => (
    <Touch
      key={one}
      label={
        one === mine
          ? `${t('conversation.reactions.takeBack')} ${one}`
          : t('conversation.reactions.with', { emoji: one })
      }
      onPress={() => onReact(one === mine ? null : one)}
      style={[styles.choice, style, one === mine && styles.mine]}
    >
      <Text allowFontScaling={false} style={styles.glyph}>
        {one}
      </Text>
    </Touch>
  ));
}

export function EmojiPill({
  onMore,
  ...choosing
}: Choosing & { onMore(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().pill}>
      <Choices {...choosing} emoji={QUICK_EMOJI} />
      <IconButton
        icon={Plus}
        disc="chip"
        discSize={34}
        label={t('conversation.reactions.more')}
        onPress={onMore}
      />
    </View>
  );
}

export function EmojiSheet({
  onClose,
  ...choosing
}: ReactingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const narrow = useWindowDimensions().width < 8 * TOUCH + 2 * space.md;
  return (
    <Sheet title={t('conversation.reactions.more')} onClose={onClose}>
      {EMOJI_GROUPS.map(({ name, emoji }) => (
        <Fragment key={name}>
          <SectionTitle>{t(`conversation.emoji.${name}`)}</SectionTitle>
          <View style={styles.grid}>
            <Choices
              {...choosing}
              emoji={emoji}
              style={narrow ? styles.sixth : styles.eighth}
            />
          </View>
        </Fragment>
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles(colors => ({
  pill: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '97%',
    maxWidth: 350,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md },
  choice: { width: TOUCH, alignItems: 'center', borderRadius: radius.round },
  sixth: { width: '16.66%' },
  eighth: { width: '12.5%' },
  mine: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.blush,
  },
  glyph: { fontSize: 26, lineHeight: 34 },
}));
