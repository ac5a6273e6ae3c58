import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { GUTTER, radius, space } from '../../theme';
import { SectionTitle } from './SectionTitle';
import { Surface, useSurface } from './Surface';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A quiet line under the card. */
  note?: string;
  role?: 'radiogroup';
  /** The name of a radiogroup that shows no title. */
  label?: string;
  /** Nearer to what is above it, as in a sheet. */
  close?: boolean;
  /** In a form, in line with its fields. */
  flush?: boolean;
  children: ReactNode;
}

/** Rows as one rounded card, with a hairline between each two. */
export function Section({
  title,
  note,
  role,
  label = title,
  close,
  flush,
  children,
}: Props): ReactElement {
  const { inset } = useSurface();
  const backgroundColor = useTheme().colors[inset];
  return (
    <View
      style={
        flush ? styles.flush : !title && (close ? styles.close : styles.apart)
      }
    >
      {title && <SectionTitle indented>{title}</SectionTitle>}
      <View style={[styles.card, { backgroundColor }]}>
        <View role={role} aria-label={role && label} style={styles.rows}>
          <Surface of={inset} grouped>
            {children}
          </Surface>
        </View>
      </View>
      {note ? (
        <Text variant="note" color="quiet" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.lg },
  close: { marginTop: space.xs, marginBottom: space.sm },
  flush: { marginHorizontal: -GUTTER },
  card: {
    marginHorizontal: GUTTER,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  // Each row draws the hairline above it, and the card cuts off the first.
  rows: { marginTop: -1 },
  note: { paddingHorizontal: GUTTER * 2, paddingTop: space.sm },
});
