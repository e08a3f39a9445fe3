import { toCairoDate, type DeviceSession } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import type { Tone } from '../../constants/theme';
import { useDevices } from '../../hooks/useAccountRequests';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { PasswordConfirmationSheet } from './PasswordConfirmationSheet';

const STATUS_TONES: Record<DeviceSession['status'], Tone> = {
  current: 'success',
  signedIn: 'info',
  signedOut: 'neutral',
};

function DeviceCard({ device, onErase }: { device: DeviceSession; onErase: () => void }): ReactElement {
  const { t, formatDateTime, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { deviceName, status, createdAt, lastUsedAt } = device;
  return (
    <Card>
      <ListRow
        icon="phone-portrait-outline"
        title={deviceName || t('security.unknownDevice')}
        subtitle={t('security.lastUse', { date: formatRelativeDate(toCairoDate(lastUsedAt), today) })}
        trailing={<Pill label={t(`security.deviceStatuses.${status}`)} tone={STATUS_TONES[status]} />}
      />
      <Divider />
      <IconLabel icon="time-outline" label={t('security.signedInAt', { time: formatDateTime(createdAt) })} />
      {status !== 'current' && (
        <Button variant="danger" label={t('security.eraseDevice')} onPress={onErase} />
      )}
    </Card>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useFormatter();
  const { query, eraseDevice } = useDevices();
  const [selectedDevice, setSelectedDevice] = useState<DeviceSession | null>(null);
  return (
    <Screen>
      <Header title={t('security.devices')} />
      <QueryBoundary query={query}>
        {(devices) => (
          <ScreenList
            items={devices}
            renderItem={(device) => <DeviceCard device={device} onErase={() => setSelectedDevice(device)} />}
          >
            <Banner tone="info" icon="information-circle-outline" message={t('security.lostPhoneHint')} />
          </ScreenList>
        )}
      </QueryBoundary>
      {selectedDevice && (
        <PasswordConfirmationSheet
          title={t('security.eraseDevice')}
          subtitle={selectedDevice.deviceName}
          warning={t(
            selectedDevice.status === 'signedOut'
              ? 'security.eraseSignedOutWarning'
              : 'security.eraseDeviceWarning',
          )}
          confirmLabel={t('security.confirmErase')}
          doneMessage={t('security.erasureOrdered')}
          onConfirm={(password) => eraseDevice(selectedDevice.id, password)}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </Screen>
  );
}
