import { type CodeFormat, tidyCode } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraSheet } from '../ui/CameraSheet';

interface Props {
  onScan(code: string, format: CodeFormat): void;
  onClose(): void;
}

export function ScanSheet({ onScan, onClose }: Props): ReactElement {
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
