import { formatPowerCitation, planPowerLink, type Case } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useRecords, useSaveEdits } from '../../hooks/useRecords';
import { listCasePowers, listClientPowers } from '../../stores/selectors/powerSelectors';
import { PowerSheet } from './PowerSheet';

/** Links the client's powers of attorney to a case. For a client with none, it adds the first. */
export function CasePowersSheet({
  courtCase,
  onClose,
}: {
  courtCase: Case;
  onClose: () => void;
}): ReactElement {
  const { t, formatDigits } = useFormatter();
  const { clock } = useOfficeStores();
  const saveEdits = useSaveEdits();
  const clientPowers = useRecords((records) => listClientPowers(records, courtCase.clientId));
  const casePowers = useRecords((records) => listCasePowers(records, courtCase));
  const [isAdding, setIsAdding] = useState(clientPowers.length === 0);
  const linking = useAction((powerId: string, isLinked: boolean) =>
    saveEdits([planPowerLink(courtCase.id, powerId, isLinked ? null : clock.getTime())]),
  );

  if (isAdding) return <PowerSheet clientId={courtCase.clientId} caseId={courtCase.id} onClose={onClose} />;
  return (
    <BottomSheet
      title={t('powers.caseTitle')}
      onClose={onClose}
      footer={<Button variant="outlined" label={t('powers.add')} onPress={() => setIsAdding(true)} />}
    >
      {clientPowers.map((power) => (
        <SwitchRow
          key={power.id}
          title={formatDigits(formatPowerCitation(power))}
          subtitle={t(`powers.kinds.${power.powerKind}`)}
          value={casePowers.includes(power)}
          onChange={(isLinked) => linking.start(power.id, isLinked)}
        />
      ))}
    </BottomSheet>
  );
}
