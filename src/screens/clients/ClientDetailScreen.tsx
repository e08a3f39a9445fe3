import type { Client } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { listClientCases } from '../../stores/selectors/caseSelectors';
import { CaseCard } from '../cases/CaseCard';
import { ClientDocumentsSection } from '../documents/ClientDocumentsSection';
import { ClientStatement } from '../fees/ClientStatement';
import { ClientMatters } from '../matters/ClientMatters';
import { ClientPortalRows } from '../portal/ClientPortalRows';
import { ClientPowers } from '../powers/ClientPowers';
import { ClientHeader } from './ClientHeader';

/** Keeps the sections under the cases within reach for a client with many cases. */
const COLLAPSED_CASE_COUNT = 3;

function ContactDetails({
  client: { mobile, nationalId, address },
}: {
  client: Client;
}): ReactElement | null {
  const { t, formatMobile, formatDigits } = useFormatter();
  if (mobile === '' && nationalId === '' && address === '') return null;
  return (
    <RowGroup>
      {mobile !== '' && (
        <ListRow icon="call-outline" title={formatMobile(mobile)} subtitle={t('fieldLabels.mobile')} />
      )}
      {nationalId !== '' && (
        <ListRow
          icon="card-outline"
          title={formatDigits(nationalId)}
          subtitle={t('fieldLabels.nationalId')}
        />
      )}
      {address !== '' && (
        <ListRow icon="location-outline" title={address} subtitle={t('fieldLabels.address')} />
      )}
    </RowGroup>
  );
}

export function ClientDetailScreen({ route, navigation }: ScreenProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  const { t } = useFormatter();
  const client = useRecord('clients', clientId);
  const cases = useRecords((records) => listClientCases(records, clientId));
  const addCase = useEditAction(t('cases.add'), () => navigation.navigate('CaseForm', { clientId }));
  const [isExpanded, setIsExpanded] = useState(false);
  if (client === undefined) return <MissingRecord />;

  const shownCases = isExpanded ? cases : cases.slice(0, COLLAPSED_CASE_COUNT);
  return (
    <Screen>
      <ScreenList
        header={<ClientHeader client={client} caseCount={cases.length} />}
        items={shownCases}
        renderItem={(courtCase) => <CaseCard courtCase={courtCase} />}
        emptyState={<EmptySection message={t('clients.noCases')} />}
        footer={
          <>
            {shownCases.length < cases.length && (
              <Button
                variant="tinted"
                label={t('clients.showAllCases', { total: cases.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <ClientPortalRows client={client} />
            <ClientPowers clientId={clientId} />
            <ClientMatters clientId={clientId} />
            <ClientDocumentsSection clientId={clientId} />
          </>
        }
      >
        <SyncBanner />
        <ContactDetails client={client} />
        <ClientStatement client={client} />
        <SectionHeader title={t('common.tabs.cases')} action={addCase} />
      </ScreenList>
    </Screen>
  );
}
