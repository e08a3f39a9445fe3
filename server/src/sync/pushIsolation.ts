import type { ChangeResult } from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { isDataError } from '../database/dataErrors';
import { pushChanges } from './pushService';

/**
 * Like `pushChanges`, but when the database refuses a value that passed validation, it bisects `inputs` and refuses
 * only that change. A failed push is retried unchanged, so it would block the device's queue permanently.
 */
export async function pushChangesIsolatingDataErrors(
  context: ServerContext,
  membership: Membership,
  inputs: readonly { changeId: string }[],
): Promise<ChangeResult[]> {
  try {
    return await pushChanges(context, membership, inputs);
  } catch (error) {
    if (!isDataError(error)) throw error;
    if (inputs.length <= 1) {
      context.logger.error({ err: error }, 'The database refused a validated change');
      return inputs.map(({ changeId }) => ({ changeId, status: 422, code: 'change_not_storable' }));
    }
  }
  const middleIndex = Math.ceil(inputs.length / 2);
  return [
    ...(await pushChangesIsolatingDataErrors(context, membership, inputs.slice(0, middleIndex))),
    ...(await pushChangesIsolatingDataErrors(context, membership, inputs.slice(middleIndex))),
  ];
}
