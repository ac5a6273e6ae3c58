import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { space } from '../../theme';
import { SectionTitle } from './SectionTitle';

interface Props {
  title?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** Rows with icons as one group on the canvas, with a hairline between each two. */
export function Section({ title, role, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={!title && styles.apart}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <View role={role} aria-label={role && title} style={styles.group}>
        {Children.toArray(children).flatMap((row, index) =>
          index === 0
            ? row
            : [<View key={index} style={styles.divider} />, row],
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  apart: { marginTop: space.xl },
  group: { backgroundColor: colors.page },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: 58,
    backgroundColor: colors.line,
  },
}));
