import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../ui/IconButton';

export const AddButton = (props: {
  label: string;
  onPress(): void;
}): ReactElement => (
  <IconButton icon={Plus} disc="fill" color="onFill" {...props} />
);
