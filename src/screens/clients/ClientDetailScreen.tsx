import type { Client } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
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
import { sortCases } from '../../stores/selectors/caseSelectors';
import { CaseCard } from '../cases/CaseCard';
import { ClientDocumentsSection } from '../documents/ClientDocumentsSection';
import { ClientStatement } from '../fees/ClientStatement';
import { ClientMatters } from '../matters/ClientMatters';
import { ClientPortalRows } from '../portal/ClientPortalRows';
import { ClientPowers } from '../powers/ClientPowers';
import { ClientHeader } from './ClientHeader';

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
  const cases = useRecords((records) => sortCases(records.listChildren('cases', 'clientId', clientId)));
  const addCase = useEditAction(t('cases.add'), () => navigation.navigate('CaseForm', { clientId }));
  if (client === undefined) return <MissingRecord />;

  return (
    <Screen>
      <ScreenList
        header={<ClientHeader client={client} caseCount={cases.length} />}
        items={cases}
        renderItem={(courtCase) => <CaseCard courtCase={courtCase} />}
        emptyState={<AppText color="textMuted">{t('clients.noCases')}</AppText>}
        footer={
          <>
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
