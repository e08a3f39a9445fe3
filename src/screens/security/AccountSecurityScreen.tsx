import { canManageOffice } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember, useOffice } from '../../hooks/useOffice';
import { useOfficeActions } from '../../hooks/useOfficeActions';
import type { ScreenProps } from '../../navigation/routes';
import { RenameSheet } from '../members/RenameSheet';
import { AppLockRow } from './AppLockRow';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet, DeleteOfficeSheet } from './DeletionSheets';
import { TransferOfficeSheet } from './TransferOfficeSheet';

type SheetName = 'rename' | 'password' | 'transfer' | 'deleteOffice' | 'deleteAccount';

export function AccountSecurityScreen({ navigation }: ScreenProps<'AccountSecurity'>): ReactElement {
  const { t, formatMobile } = useFormatter();
  const { renameAccount } = useOfficeActions();
  const member = useMember();
  const colleagues = useOffice().members.filter(
    ({ uid, status }) => status === 'active' && uid !== member.uid,
  );
  const isOwner = canManageOffice(member);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen>
      <Header title={t('security.title')} subtitle={formatMobile(member.mobile)} />
      <ScreenContent>
        <SyncBanner />
        <RowGroup>
          <ListRow
            icon="person-outline"
            title={t('security.rename')}
            subtitle={member.name}
            onPress={() => setSheet('rename')}
          />
          <ListRow
            icon="key-outline"
            title={t('security.changePassword')}
            onPress={() => setSheet('password')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('security.devices')}
            subtitle={t('security.devicesHint')}
            onPress={() => navigation.navigate('Devices')}
          />
        </RowGroup>
        <RowGroup>
          <AppLockRow />
        </RowGroup>
        <RowGroup>
          {isOwner && colleagues.length > 0 && (
            <ListRow
              icon="swap-horizontal-outline"
              tone="warning"
              title={t('security.transfer')}
              onPress={() => setSheet('transfer')}
            />
          )}
          {isOwner && (
            <ListRow
              icon="business-outline"
              tone="error"
              title={t('security.deleteOffice')}
              onPress={() => setSheet('deleteOffice')}
            />
          )}
          <ListRow
            icon="trash-outline"
            tone={isOwner ? 'neutral' : 'error'}
            title={t('security.deleteAccount')}
            subtitle={isOwner ? t('errors.transfer_required') : undefined}
            onPress={isOwner ? undefined : () => setSheet('deleteAccount')}
          />
        </RowGroup>
      </ScreenContent>
      {sheet === 'rename' && (
        <RenameSheet
          title={t('security.rename')}
          label={t('auth.yourName')}
          name={member.name}
          onRename={renameAccount}
          onClose={closeSheet}
        />
      )}
      {sheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {sheet === 'transfer' && <TransferOfficeSheet candidates={colleagues} onClose={closeSheet} />}
      {sheet === 'deleteOffice' && <DeleteOfficeSheet onClose={closeSheet} />}
      {sheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
