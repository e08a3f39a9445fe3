import { shortenCourtName, type Case } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { SpreadRow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { describeCase } from '../../i18n/recordDescriptions';
import { listOpponents } from '../../stores/selectors/caseSelectors';
import { CaseScheduleLabel } from './CaseScheduleLabel';
import { CaseStatusPill } from './CaseStatusPill';

export const CaseCard = memo(function CaseCard({ courtCase }: { courtCase: Case }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const { client, opponent } = useRecords((records) => ({
    client: records.getRecord('clients', courtCase.clientId)?.name ?? '',
    opponent: listOpponents(records, courtCase)[0]?.name,
  }));

  return (
    <Card onPress={() => navigation.navigate('CaseDetail', { caseId: courtCase.id })}>
      <ListRow
        icon="briefcase-outline"
        title={describeCase(formatter, courtCase)}
        subtitle={opponent === undefined ? client : t('cases.parties', { client, opponent })}
        trailing={
          <>
            <PendingBadge resource="cases" id={courtCase.id} />
            <CaseStatusPill status={courtCase.status} />
          </>
        }
      />
      <Divider />
      <SpreadRow>
        <IconLabel icon="business-outline" label={shortenCourtName(courtCase.court)} />
        <CaseScheduleLabel courtCase={courtCase} />
      </SpreadRow>
    </Card>
  );
});
