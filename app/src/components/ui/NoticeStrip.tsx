import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { space } from '../../theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  text: string;
  action?: { title: string; onPress(): void };
}

export function NoticeStrip({ text, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Text variant="preview" color="onNotice" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touch onPress={action.onPress}>
          <Text variant="pill" color="onNotice" center>
            {action.title}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    backgroundColor: colors.notice,
  },
  text: { flex: 1, paddingVertical: space.sm },
}));
