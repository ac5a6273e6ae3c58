import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import {
  forgetWaiting,
  selectWaiting,
} from '../../redux/features/circle/ownBook';
import { space } from '../../theme';
import { formatPhone } from '../../utils/formatPhone';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Numbers that this device keeps looking for. */
export function WaitingSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { typed, imported } = useAppSelector(selectWaiting);

  const row = (hashes: string[], title: string, note?: string) => (
    <Row
      key={hashes[0]}
      title={title}
      note={note}
      actions={
        <IconButton
          icon={Trash}
          label={t('circle.waiting.remove', { name: title })}
          onPress={() => dispatch(forgetWaiting(hashes))}
        />
      }
    />
  );

  return (
    <Sheet title={t('circle.waiting.title')} onClose={onClose}>
      <Text color="quiet" style={styles.lead}>
        {t('circle.waiting.text')}
      </Text>
      {typed.map(({ hash, phone, name }) =>
        row([hash], formatPhone(phone), name),
      )}
      {imported.length > 0 &&
        row(imported, t('circle.waiting.imported', { count: imported.length }))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
