import { canHaveProfile, canManageOffice } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { AccountHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogOut } from '../../hooks/useLogOut';
import { useIsReadOnly, useMember, useOffice } from '../../hooks/useOffice';
import { joinValues } from '../../i18n/formatter';
import { InboxRow } from '../messages/InboxRow';
import { OwnProfileRow } from '../profiles/OwnProfileRow';
import { DisplaySettingsRow, GuideRow, PrivacyLink } from '../settings/SettingsLinks';

function MemberHeader(): ReactElement {
  const { t, formatDate } = useFormatter();
  const member = useMember();
  const office = useOffice();
  const isReadOnly = useIsReadOnly();
  return (
    <AccountHeader title={member.name} subtitle={joinValues(office.name, t(`common.roles.${member.role}`))}>
      <AppText size="xs" color="onPrimaryMuted">
        {t(isReadOnly ? 'subscription.endedOn' : 'more.subscriptionUntil', {
          date: formatDate(office.subscriptionUntil),
        })}
      </AppText>
    </AccountHeader>
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const logOut = useLogOut();
  const isOwner = canManageOffice(useMember());
  const hasProfile = canHaveProfile(useMember().role);
  return (
    <Screen>
      <ScreenContent header={<MemberHeader />}>
        <SyncBanner />
        <RowGroup>
          <InboxRow />
          <ListRow
            icon="list-outline"
            title={t('matters.title')}
            onPress={() => navigation.navigate('MatterList')}
          />
          <ListRow
            icon="alarm-outline"
            title={t('deadlines.title')}
            onPress={() => navigation.navigate('DeadlineList')}
          />
          <ListRow
            icon="checkbox-outline"
            title={t('tasks.title')}
            onPress={() => navigation.navigate('TaskList')}
          />
          <ListRow
            icon="documents-outline"
            title={t('templates.title')}
            onPress={() => navigation.navigate('TemplateList', {})}
          />
          <ListRow
            icon="sparkles-outline"
            title={t('assistant.title')}
            onPress={() => navigation.navigate('Assistant')}
          />
        </RowGroup>
        <RowGroup>
          {isOwner && (
            <ListRow
              icon="people-outline"
              title={t('members.title')}
              onPress={() => navigation.navigate('Members')}
            />
          )}
          {hasProfile && <OwnProfileRow />}
          {isOwner && (
            <ListRow
              icon="swap-vertical-outline"
              title={t('transfer.title')}
              onPress={() => navigation.navigate('Transfer')}
            />
          )}
          <ListRow icon="sync-outline" title={t('sync.title')} onPress={() => navigation.navigate('Sync')} />
          <ListRow
            icon="trash-outline"
            title={t('trash.title')}
            onPress={() => navigation.navigate('Trash')}
          />
        </RowGroup>
        <RowGroup>
          <DisplaySettingsRow />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('security.title')}
            onPress={() => navigation.navigate('AccountSecurity')}
          />
          <GuideRow />
          <ListRow icon="log-out-outline" title={t('more.logOut')} onPress={logOut} />
        </RowGroup>
        <PrivacyLink />
      </ScreenContent>
    </Screen>
  );
}
