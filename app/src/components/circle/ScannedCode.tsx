import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../hooks/prompts';
import { errorText } from '../../i18n/errorText';
import { connectionsApi } from '../../redux/features/circle/connectionsApi';
import { isRetryable, toFailure } from '../../services/failure';
import { ProfileHeading } from '../chats/ProfileHeading';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Empty } from '../ui/Empty';
import { FieldError } from '../ui/Field';
import { Loaded } from '../ui/Loaded';

interface Props {
  code: string;
  onConnected(userId: string): void;
  onCancel(): void;
}

/** Says whose code it is. Numbers are exchanged only on a tap. */
export function ScannedCode({
  code,
  onConnected,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const call = { body: { code } };
  const query = connectionsApi.usePreviewConnectCodeQuery(call, {
    refetchOnMountOrArgChange: true,
  });
  const [redeem, redeeming] = connectionsApi.useRedeemConnectCodeMutation();
  const cancel = { title: t('common.cancel'), onPress: onCancel };

  async function connect(name: string): Promise<void> {
    const { data } = await redeem(call);
    if (!data) return;
    toast(t('connect.connected', { name }));
    onConnected(data.userId);
  }

  if (query.error && !isRetryable(toFailure(query.error))) {
    return (
      <Empty
        icon={QrCode}
        title={t('connect.code.refused')}
        text={errorText(query.error)}
        action={{ ...cancel, title: t('common.close') }}
      />
    );
  }
  return (
    <Loaded query={query}>
      {({ userId, displayName }) => {
        const name = displayName ?? t('common.someone');
        return (
          <Column padded>
            <ProfileHeading
              userId={userId}
              name={name}
              avatarUrl={null}
              notes={[t('connect.exchange')]}
              actions={[]}
            />
            <FieldError of={redeeming.error} />
            <Button
              title={t('connect.code.connect')}
              busy={redeeming.isLoading}
              onPress={() => connect(name)}
            />
            <Button kind="quiet" {...cancel} />
          </Column>
        );
      }}
    </Loaded>
  );
}
