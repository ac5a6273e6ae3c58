import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  type ReactElement,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { useToasts } from '../../hooks/prompts';
import { FLOATING, radius, space } from '../../theme';
import { observable } from '../../utils/observable';
import { Appear } from './Appear';
import { ErrorWords } from './ErrorWords';
import { IconDisc } from './IconButton';
import { Text } from './Text';

const hosts = observable<string[]>([]);

/** The app has a host, and so has each overlay. The latest is in front. */
function useIsInFront(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    hosts.set(all => [...all, id]);
    return () => hosts.set(all => all.filter(one => one !== id));
  }, [id]);
  return useSyncExternalStore(hosts.subscribe, () => hosts.get().at(-1) === id);
}

/** Toasts drop in at the top, where no keyboard reaches. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.sm;
  const toasts = useToasts();
  const shown = useIsInFront() ? toasts : [];
  return (
    <View aria-live="polite" style={[styles.stack, { top }]}>
      {shown.map(({ text, failed, error }) => (
        <Appear
          key={text}
          rise={-24}
          role={failed ? 'alert' : 'status'}
          style={styles.toast}
        >
          <IconDisc
            icon={failed ? CircleAlert : Check}
            color={failed ? 'red' : 'green'}
            disc={failed ? 'blush' : 'mint'}
            discSize={30}
            size={17}
          />
          <Text variant="preview" style={styles.text}>
            {error ? <ErrorWords of={error} /> : text}
          </Text>
        </Appear>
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
    maxWidth: '100%',
    padding: space.sm,
    paddingRight: 18,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: FLOATING,
  },
  text: { flexShrink: 1, minWidth: 0, maxWidth: 440, fontWeight: '500' },
}));
