import { isOpponent } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { CaseForm } from '../cases/caseForm';
import { ConflictWarning } from './ConflictWarning';

/** Checks the litigant at `index` of the case form, unless they are on the client's side. */
export function LitigantConflictWarning({
  control,
  index,
}: {
  control: CaseForm['control'];
  index: number;
}): ReactElement | null {
  const [litigants, clientCapacity = 'plaintiff'] = useWatch({
    control,
    name: ['litigants', 'clientCapacity'],
  });
  const litigant = litigants[index];
  return litigant && isOpponent(litigant, { clientCapacity }) ? (
    <ConflictWarning party="opponent" name={litigant.name} />
  ) : null;
}
