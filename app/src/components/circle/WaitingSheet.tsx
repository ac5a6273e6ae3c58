import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaitingNumbers } from '../../hooks/circle/useWaitingNumbers';
import { formatPhone } from '../../utils/formatPhone';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

/** Numbers whose owners will join the Circle when they sign up. */
export function WaitingSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { typed, imported } = useWaitingNumbers();

  const row = (title: string, note: string | null, remove: () => unknown) => (
    <Row
      key={title}
      title={title}
      note={note}
      actions={
        <IconButton
          icon={Trash}
          color="quiet"
          label={t('circle.waiting.remove', { name: title })}
          onPress={remove}
        />
      }
    />
  );

  return (
    <Sheet
      title={t('circle.waiting.title')}
      lead={t('circle.waiting.text')}
      onClose={onClose}
    >
      <Section close>
        {typed.map(({ phone, name, remove }) =>
          row(formatPhone(phone), name, remove),
        )}
        {imported.count > 0 &&
          row(
            t('circle.waiting.imported', { count: imported.count }),
            t('circle.waiting.here'),
            imported.remove,
          )}
      </Section>
    </Sheet>
  );
}
