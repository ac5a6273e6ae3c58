import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { Row, type RowProps } from '../ui/Row';

/** A setting that leads on, or that shows a spinner while it works. */
export function LinkRow({
  busy,
  ...row
}: RowProps & { busy?: boolean }): ReactElement {
  const { colors } = useTheme();
  const mark = busy ? (
    <ActivityIndicator aria-hidden color={colors.pink} />
  ) : (
    <Icon of={ChevronRight} size={18} color="quiet" />
  );
  return <Row {...row} aria-busy={busy} trailing={mark} />;
}
