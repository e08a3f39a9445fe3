import type { Case } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { listCasePowers } from '../../stores/selectors/powerSelectors';
import { DeadlineFormSheet } from '../deadlines/DeadlineFormSheet';
import { CasePowersSheet } from '../powers/CasePowersSheet';
import { PowerRow } from '../powers/PowerRow';
import { CaseDueItems } from './CaseDueItems';

/** The case's powers of attorney, the actions that add a deadline or a task, and those that are done. */
export function CaseFollowUp({ courtCase }: { courtCase: Case }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const canEdit = !useIsReadOnly();
  const powers = useRecords((records) => listCasePowers(records, courtCase));
  const [sheet, setSheet] = useState<'deadline' | 'powers' | null>(null);
  const openPowers = (): void => setSheet('powers');
  const closeSheet = (): void => setSheet(null);

  return (
    <Column>
      {(canEdit || powers.length > 0) && (
        <Column gap="xs">
          <SectionHeader title={t('tasks.followUp')} />
          <RowGroup>
            {powers.map((power) => (
              <PowerRow key={power.id} power={power} onEdit={openPowers} />
            ))}
            {canEdit && powers.length === 0 && (
              <ListRow icon="ribbon-outline" title={t('powers.link')} onPress={openPowers} />
            )}
            {canEdit && (
              <ListRow icon="alarm-outline" title={t('deadlines.add')} onPress={() => setSheet('deadline')} />
            )}
            {canEdit && (
              <ListRow
                icon="checkbox-outline"
                title={t('tasks.add')}
                subtitle={t('tasks.addHint')}
                onPress={() => navigation.navigate('TaskForm', { caseId: courtCase.id })}
              />
            )}
          </RowGroup>
        </Column>
      )}
      <CaseDueItems caseId={courtCase.id} done />
      {sheet === 'deadline' && <DeadlineFormSheet caseId={courtCase.id} onClose={closeSheet} />}
      {sheet === 'powers' && <CasePowersSheet courtCase={courtCase} onClose={closeSheet} />}
    </Column>
  );
}
