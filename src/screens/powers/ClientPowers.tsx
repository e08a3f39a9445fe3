import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { listClientPowers } from '../../stores/selectors/powerSelectors';
import { PowerRow } from './PowerRow';
import { PowerSheet } from './PowerSheet';

export function ClientPowers({ clientId }: { clientId: string }): ReactElement {
  const { t } = useFormatter();
  const powers = useRecords((records) => listClientPowers(records, clientId));
  const [sheet, setSheet] = useState<{ powerId?: string } | null>(null);
  const addPower = useEditAction(t('powers.add'), () => setSheet({}));

  return (
    <Column>
      <SectionHeader title={t('powers.title')} action={addPower} />
      {powers.length === 0 ? (
        <EmptySection message={t('powers.empty')} />
      ) : (
        <RowGroup>
          {powers.map((power) => (
            <PowerRow key={power.id} power={power} onEdit={() => setSheet({ powerId: power.id })} />
          ))}
        </RowGroup>
      )}
      {sheet && <PowerSheet clientId={clientId} powerId={sheet.powerId} onClose={() => setSheet(null)} />}
    </Column>
  );
}
