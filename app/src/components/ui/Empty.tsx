import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  text?: string;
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
  return (
    <ScrollView
      contentContainerStyle={styles.empty}
      keyboardShouldPersistTaps="handled"
    >
      <Icon of={icon} size={48} color="accent" />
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
