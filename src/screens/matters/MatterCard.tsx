import type { Matter } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { SpreadRow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { getMatterStatus, listSteps, type MatterStatus } from '../../stores/selectors/matterSelectors';
import { describeProgress } from './stepDescriptions';

const STATUS_TONES: Record<MatterStatus, Tone> = { active: 'info', overdue: 'error', completed: 'success' };

export const MatterCard = memo(function MatterCard({ matter }: { matter: Matter }): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const client = useRecord('clients', matter.clientId);
  const steps = useRecords((records) => listSteps(records, matter.id));
  const status = getMatterStatus(steps, useToday());

  return (
    <Card onPress={() => navigation.navigate('MatterDetail', { matterId: matter.id })}>
      <ListRow
        icon="list-outline"
        title={matter.title}
        subtitle={client?.name}
        trailing={
          <>
            <PendingBadge resource="matters" id={matter.id} />
            <Pill label={formatter.t(`matters.statuses.${status}`)} tone={STATUS_TONES[status]} />
          </>
        }
      />
      <Divider />
      <SpreadRow>
        <IconLabel icon="checkmark-done-outline" label={describeProgress(formatter, steps)} />
        {matter.stage !== '' && <IconLabel icon="flag-outline" label={matter.stage} />}
      </SpreadRow>
    </Card>
  );
});
