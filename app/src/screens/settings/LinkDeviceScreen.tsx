import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCodeForm } from '../../components/settings/LinkCodeForm';
import { LinkQuestion } from '../../components/settings/LinkQuestion';
import { FormScreen } from '../../components/ui/FormScreen';
import { useGoBack } from '../../hooks/useGoBack';
import type { ClaimedLink } from '../../redux/features/account/approveLink';

export function LinkDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [link, setLink] = useState<ClaimedLink>();
  return (
    <FormScreen title={t('linking.title')}>
      {link ? (
        <LinkQuestion
          link={link}
          onConfirmed={goBack}
          onDeclined={() => setLink(undefined)}
        />
      ) : (
        <LinkCodeForm onClaimed={setLink} />
      )}
    </FormScreen>
  );
}
