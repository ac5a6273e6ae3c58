import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { GUTTER, radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { Text } from './Text';
import { Touch } from './Touch';

interface Choice {
  title: string;
  onPress(): void;
}

interface Props {
  text: string;
  action?: Choice;
  otherAction?: Choice;
}

export function NoticeStrip({
  text,
  action,
  otherAction,
}: Props): ReactElement {
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Text
        variant="preview"
        color="onNotice"
        style={[
          styles.text,
          (large || (action && otherAction)) && styles.roomy,
        ]}
      >
        {text}
      </Text>
      {(action ?? otherAction) && (
        <View style={styles.choices}>
          {[action, otherAction].map(
            choice =>
              choice && (
                <Touch key={choice.title} onPress={choice.onPress}>
                  <Text variant="pill" color="onNotice" center>
                    {choice.title}
                  </Text>
                </Touch>
              ),
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    marginHorizontal: GUTTER,
    marginVertical: space.xs,
    paddingHorizontal: GUTTER,
    borderRadius: radius.media,
    backgroundColor: colors.notice,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  // Buttons that would squeeze the text go below it.
  roomy: { minWidth: '70%' },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    maxWidth: '100%',
  },
}));
