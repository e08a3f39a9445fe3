import { canReadResource, type ResourceName } from '@dosseh/domain';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SyncBanner } from '../../components/SyncBanner';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import type { CaseTab, ScreenProps } from '../../navigation/routes';
import { DocumentsTab } from '../documents/DocumentsTab';
import { FeesTab } from '../fees/FeesTab';
import { HearingsTab } from '../hearings/HearingsTab';
import { NotesTab } from '../notes/NotesTab';
import { CaseHeader } from './CaseHeader';
import type { CaseTabProps } from './caseTabProps';

interface TabDefinition {
  name: CaseTab;
  /** The tab is shown to members who may read this resource. */
  resource: ResourceName;
  Content: ComponentType<CaseTabProps>;
}

const HEARINGS_TAB: TabDefinition = { name: 'hearings', resource: 'hearings', Content: HearingsTab };

const TABS: TabDefinition[] = [
  HEARINGS_TAB,
  { name: 'fees', resource: 'fees', Content: FeesTab },
  { name: 'documents', resource: 'documents', Content: DocumentsTab },
  { name: 'notes', resource: 'notes', Content: NotesTab },
];

export function CaseDetailScreen({ route, navigation }: ScreenProps<'CaseDetail'>): ReactElement {
  const { t } = useFormatter();
  const member = useMember();
  const courtCase = useRecord('cases', route.params.caseId);
  if (courtCase === undefined) return <MissingRecord />;

  const tabs = TABS.filter(({ resource }) => canReadResource(member, resource));
  const selectedTab = tabs.find(({ name }) => name === route.params.tab) ?? HEARINGS_TAB;
  const header = (
    <>
      <CaseHeader courtCase={courtCase} />
      <Column style={styles.tabs}>
        <SyncBanner />
        <SegmentedControl
          options={tabs.map(({ name }) => ({ value: name, label: t(`cases.tabs.${name}`) }))}
          value={selectedTab.name}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </Column>
    </>
  );

  return (
    <Screen>
      <selectedTab.Content key={courtCase.id} courtCase={courtCase} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });
