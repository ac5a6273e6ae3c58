import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteIfSure, type Sent } from '../../hooks/personal/deleteIfSure';
import { useGoBack } from '../../hooks/useGoBack';
import { IconButton } from '../ui/IconButton';

interface Props {
  name: string;
  onEdit(): void;
  onDelete(): Sent;
}

/** Edit and Delete, for the header of a wish, a goal or a card. */
export function OwnerActions({ name, onEdit, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  async function remove(): Promise<void> {
    const question = t('common.deleteTitle', { title: name });
    if (await deleteIfSure(question, onDelete)) goBack();
  }
  return (
    <>
      <IconButton icon={Pencil} label={t('common.edit')} onPress={onEdit} />
      <IconButton
        icon={Trash}
        color="red"
        label={t('common.delete')}
        onPress={remove}
      />
    </>
  );
}
