import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { useToasts } from '../../hooks/prompts';
import { radius, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + 72;
  return (
    <View aria-live="polite" style={[styles.stack, { bottom }]}>
      {useToasts().map(({ text, failed }) => (
        <View
          key={text}
          role={failed ? 'alert' : 'status'}
          style={styles.toast}
        >
          <Icon
            of={failed ? CircleAlert : CircleCheck}
            size={18}
            color={failed ? 'accent' : 'onToast'}
          />
          <Text color="onToast" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.toast,
    backgroundColor: colors.toast,
  },
  text: { flex: 1, fontWeight: '500' },
}));
