import { CODE_FORMATS, type CodeFormat, tidyCode } from '@kith/protocol';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import type { CardFormState } from '../../hooks/wallet/useCardForm';
import { Choices } from '../personal/Choices';
import { CameraSheet } from '../ui/CameraSheet';
import { FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';

interface Props {
  onScan(code: string, format: CodeFormat): void;
  onClose(): void;
}

function ScanSheet({ onScan, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CameraSheet
      title={t('wallet.scan')}
      hint={t('wallet.scanText')}
      otherwise={t('wallet.typeInstead')}
      read={code => code}
      onRead={({ text, format }) => onScan(tidyCode(text, format), format)}
      onClose={onClose}
    />
  );
}

const EDIT = { shouldDirty: true };
const DIGITS_ONLY: CodeFormat[] = ['ean13', 'ean8', 'itf'];
const OF_LEVEL_1: readonly CodeFormat[] = ['ean13', 'code128', 'qr', 'text'];

/** A card's code, typed or scanned, and how it is drawn. */
export function CodeFields({ form }: { form: CardFormState }): ReactElement {
  const { t } = useTranslation();
  const [scanning, setScanning] = useState(false);
  const format = useWatch({ control: form.control, name: 'codeFormat' });
  const formats = useServerHasLevel(2) ? CODE_FORMATS : OF_LEVEL_1;
  function setFormat(next: CodeFormat): void {
    form.setValue('codeFormat', next, EDIT);
    void form.trigger('code');
  }
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label={t('wallet.code')}
        inputMode={format && DIGITS_ONLY.includes(format) ? 'numeric' : 'text'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        beside={
          <IconButton
            icon={ScanLine}
            disc="blush"
            color="pink"
            label={t('wallet.scan')}
            onPress={() => setScanning(true)}
          />
        }
      />
      <Choices
        label={t('wallet.format')}
        options={formats}
        titleOf={option => t(`wallet.formats.${option}`)}
        value={format}
        onChange={setFormat}
      />
      {scanning && (
        <ScanSheet
          onClose={() => setScanning(false)}
          onScan={(code, scanned) => {
            form.setValue('code', code, EDIT);
            setFormat(formats.includes(scanned) ? scanned : 'text');
          }}
        />
      )}
    </>
  );
}
