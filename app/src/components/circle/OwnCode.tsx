import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounceNewContacts } from '../../hooks/circle/useAnnounceNewContacts';
import { useLinkOrigin } from '../../hooks/invitations/useLinkOrigin';
import { useAppSelector } from '../../hooks/redux';
import { connectionsApi } from '../../redux/features/circle/connectionsApi';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { connectCodeIn, connectLink } from '../../utils/connectLinks';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { CameraSheet } from '../ui/CameraSheet';
import { Column } from '../ui/Column';
import { Loaded } from '../ui/Loaded';
import { QR_FACE_SIZE, QrCard } from '../ui/QrCard';
import { Text } from '../ui/Text';

const RENEWING = { pollingInterval: 60_000, refetchOnMountOrArgChange: true };

/** The user's QR code, and the way to scan someone else's. */
export function OwnCode({
  onScanned,
}: {
  onScanned(code: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const origin = useLinkOrigin();
  const query = connectionsApi.useShowConnectCodeQuery(undefined, RENEWING);
  const [scanning, setScanning] = useState(false);
  useAnnounceNewContacts();
  const face = (
    <Avatar
      id={user?.id}
      name={user?.displayName}
      url={user?.avatarUrl}
      size={QR_FACE_SIZE}
    />
  );
  return (
    <>
      <Loaded query={query}>
        {({ code }) => (
          <Column padded>
            <QrCard
              value={connectLink(origin, code)}
              label={t('connect.code.label')}
              face={face}
            />
            <Text variant="preview" color="quiet" center>
              {t('connect.code.explain')}
            </Text>
            <Button
              icon={ScanLine}
              title={t('connect.code.scan')}
              onPress={() => setScanning(true)}
            />
          </Column>
        )}
      </Loaded>
      {scanning && (
        <CameraSheet
          title={t('connect.code.scan')}
          hint={t('connect.code.scanHint')}
          otherwise={t('connect.code.noCamera')}
          read={({ text }) => connectCodeIn(text)}
          onRead={onScanned}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
