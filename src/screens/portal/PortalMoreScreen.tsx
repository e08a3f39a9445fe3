import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { AccountHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useFormatter } from '../../hooks/useFormatter';
import { DisplaySettingsRow, PrivacyRow } from '../settings/SettingsLinks';
import { usePortalLogOut } from './usePortalLogOut';
import { usePortalView } from './usePortalView';

export function PortalMoreScreen(): ReactElement {
  const { t } = useFormatter();
  const { snapshot, banners } = usePortalView();
  const logOut = usePortalLogOut();
  return (
    <Screen>
      <ScreenContent header={<AccountHeader title={snapshot.clientName} subtitle={snapshot.officeName} />}>
        {banners}
        <RowGroup>
          <DisplaySettingsRow />
          <PrivacyRow />
          <ListRow icon="log-out-outline" title={t('more.logOut')} onPress={logOut} />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
