import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Row, type RowProps } from '../ui/Row';

/** A setting that leads on, or that shows a spinner while it works. */
export function LinkRow({
  busy,
  ...row
}: RowProps & { busy?: boolean }): ReactElement {
  const { colors } = useTheme();
  const spinner = busy && <ActivityIndicator aria-hidden color={colors.pink} />;
  return (
    <Row
      {...row}
      aria-busy={busy}
      chevron={!busy && row.color !== 'red'}
      trailing={spinner}
    />
  );
}
