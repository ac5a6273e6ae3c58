import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space, TOUCH } from '../../theme';
import { EMOJI_GROUPS } from '../../utils/conversation/emoji';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export interface EmojiPicking {
  chosen?: string | null;
  labelOf?(emoji: string): string;
  onPick(emoji: string): void;
}

export function EmojiChoices({
  emoji,
  chosen,
  labelOf,
  onPick,
  style,
}: EmojiPicking & { emoji: string[]; style?: ViewStyle }): ReactElement[] {
  const styles = useStyles();
  return emoji.map(one => (
    <Touch
      key={one}
      press="icon"
      label={labelOf?.(one)}
      onPress={() => onPick(one)}
      style={[styles.choice, style, one === chosen && styles.chosen]}
    >
      <Text allowFontScaling={false} style={styles.glyph}>
        {one}
      </Text>
    </Touch>
  ));
}

export function EmojiGridSheet({
  title,
  onClose,
  ...picking
}: EmojiPicking & { title: string; onClose(): void }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const narrow = useWindowDimensions().width < 8 * TOUCH + 2 * space.md;
  return (
    <Sheet title={title} onClose={onClose}>
      {EMOJI_GROUPS.map(({ name, emoji }) => (
        <Fragment key={name}>
          <SectionTitle>{t(`conversation.emoji.${name}`)}</SectionTitle>
          <View style={styles.grid}>
            <EmojiChoices
              {...picking}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md },
  choice: { width: TOUCH, alignItems: 'center', borderRadius: radius.round },
  sixth: { width: '16.66%' },
  eighth: { width: '12.5%' },
  chosen: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.blush,
  },
  glyph: { fontSize: 27, lineHeight: 34 },
}));
