import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportState } from '../../hooks/circle/useContactImport';
import { formatNumber } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const TITLES = {
  matching: 'circle.importing',
  done: 'circle.imported',
  failed: 'circle.notImported',
} as const;
const COUNTS = ['read', 'matched', 'skipped'] as const;

export function ImportSheet({
  state,
  onClose,
}: {
  state: ImportState;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(TITLES[state.step])} onClose={onClose} padded>
      {state.step === 'failed' && <Text role="alert">{state.reason}</Text>}
      {state.step === 'done' && (
        <>
          {COUNTS.map(count => (
            <Text key={count} variant="label">
              {t(`circle.${count}`, {
                total: formatNumber(state.report[count]),
              })}
            </Text>
          ))}
          <Text color="quiet">{t('circle.importedText')}</Text>
          {state.report.unnamed > 0 && (
            <Text>
              {t('circle.unnamed', {
                total: formatNumber(state.report.unnamed),
              })}
            </Text>
          )}
          {state.report.garbledNames > 0 && (
            <Text color="quiet">{t('circle.garbled')}</Text>
          )}
        </>
      )}
      {state.step === 'matching' ? (
        <Spinner />
      ) : (
        <Button title={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
