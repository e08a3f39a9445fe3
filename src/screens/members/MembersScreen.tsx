import { canManageOffice, type Member } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useIsReadOnly, useOffice } from '../../hooks/useOffice';
import { useOfficeActions } from '../../hooks/useOfficeActions';
import type { ScreenProps } from '../../navigation/routes';
import { MemberCard } from './MemberCard';
import { MemberSheet } from './MemberSheet';
import { RenameSheet } from './RenameSheet';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useFormatter();
  const { renameOffice } = useOfficeActions();
  const office = useOffice();
  const isReadOnly = useIsReadOnly();
  const [memberSheet, setMemberSheet] = useState<{ member?: Member } | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const inviteAction = useEditAction(t('members.invite'), () => setMemberSheet({}));
  const renameAction = useEditAction(t('members.renameOffice'), () => setIsRenaming(true));
  const items = office.members
    .filter(({ status }) => status !== 'removed')
    .map((member) => ({ id: member.uid, member }));
  const hasColleagues = items.length > 1;

  return (
    <Screen>
      <Header
        title={t('members.title')}
        subtitle={office.name}
        actions={renameAction && <IconButton icon="create-outline" hasCircle {...renameAction} />}
      />
      <ScreenList
        items={items}
        renderItem={({ member }) => (
          <MemberCard
            member={member}
            onPress={canManageOffice(member) ? undefined : () => setMemberSheet({ member })}
          />
        )}
        hasAddButton
        footer={
          !hasColleagues && (
            <EmptyState
              icon="people-outline"
              title={t('members.emptyTitle')}
              message={t('members.emptyMessage')}
              action={inviteAction}
            />
          )
        }
      >
        <SyncBanner />
        {hasColleagues && !isReadOnly && (
          <RowGroup>
            <ListRow
              icon="git-branch-outline"
              title={t('members.distribute')}
              subtitle={t('members.distributeHint')}
              onPress={() => navigation.navigate('CaseDistribution')}
            />
          </RowGroup>
        )}
      </ScreenList>
      {hasColleagues && inviteAction && <AddButton {...inviteAction} />}
      {memberSheet && <MemberSheet {...memberSheet} onClose={() => setMemberSheet(null)} />}
      {isRenaming && (
        <RenameSheet
          title={t('members.renameOffice')}
          label={t('auth.officeName')}
          name={office.name}
          onRename={renameOffice}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
