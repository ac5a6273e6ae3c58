import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { useToasts } from '../../hooks/prompts';
import { useRise } from '../../hooks/useRise';
import { radius, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

function Toast({
  text,
  failed,
}: {
  text: string;
  failed: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      role={failed ? 'alert' : 'status'}
      style={[styles.toast, useRise(24)]}
    >
      <Icon
        of={failed ? CircleAlert : CircleCheck}
        size={18}
        color={failed ? 'accent' : 'onToast'}
      />
      <Text color="onToast" style={styles.text}>
        {text}
      </Text>
    </Animated.View>
  );
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + 72;
  return (
    <View aria-live="polite" style={[styles.stack, { bottom }]}>
      {useToasts().map(toast => (
        <Toast key={toast.text} {...toast} />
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
    borderWidth: 1,
    borderColor: colors.chip,
    backgroundColor: colors.toast,
  },
  text: { flex: 1, minWidth: 0, fontWeight: '500' },
}));
