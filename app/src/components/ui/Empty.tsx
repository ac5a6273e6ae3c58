import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import type { Glyph } from './Icon';
import { IconDisc } from './IconButton';
import { useSurface } from './Surface';
import { useTabBarInset } from './tabBarInset';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  text?: ReactNode;
  action?: { title: string; busy?: boolean; onPress(): void };
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function Empty({
  icon,
  title,
  text,
  action,
  children,
}: Props): ReactElement {
  const paddingBottom = useTabBarInset() + space.xxl;
  const disc = useSurface().ground === 'page' ? 'blush' : 'page';
  return (
    <ScrollView
      contentContainerStyle={[styles.empty, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
    >
      <IconDisc icon={icon} disc={disc} color="pink" discSize={88} size={36} />
      <Text variant="header" center style={styles.title}>
        {title}
      </Text>
      {text ? (
        <Text color="quiet" center style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  title: { maxWidth: '100%', marginTop: space.sm },
  text: { width: '100%', maxWidth: 300 },
  action: { minWidth: 160, marginTop: space.md },
});
