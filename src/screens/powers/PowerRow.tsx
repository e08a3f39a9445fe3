import { formatPowerCitation, type Power } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';

export function PowerRow({ power, onEdit }: { power: Power; onEdit: () => void }): ReactElement {
  const { t, formatDigits } = useFormatter();
  return (
    <ListRow
      icon="ribbon-outline"
      title={formatDigits(formatPowerCitation(power))}
      subtitle={t(`powers.kinds.${power.powerKind}`)}
      trailing={<PendingBadge resource="powers" id={power.id} />}
      onPress={useIsReadOnly() ? undefined : onEdit}
    />
  );
}
