import { changeSchema, parseInput, ProblemError, type Change, type ChangeResult } from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { runOfficeTransaction } from '../records/officeTransaction';
import { preloadChanges, validateChange, writeChange } from '../records/writeService';

function toRefusal(changeId: string, error: unknown): ChangeResult {
  if (error instanceof ProblemError) return { changeId, ...error.problem };
  throw error;
}

function parseChange(input: { changeId: string }): Change | ChangeResult {
  try {
    return validateChange(parseInput(changeSchema, input));
  } catch (error) {
    return toRefusal(input.changeId, error);
  }
}

/** Applies `inputs` in order in one transaction. A refused change does not affect the others. */
export function pushChanges(
  context: ServerContext,
  { office, member }: Membership,
  inputs: readonly { changeId: string }[],
): Promise<ChangeResult[]> {
  const parsedInputs = inputs.map(parseChange);
  return runOfficeTransaction(context, office.officeId, async (transaction) => {
    const appliedChangeIds = await preloadChanges(
      transaction,
      parsedInputs.filter((input) => 'resource' in input),
    );

    async function applyChange(change: Change): Promise<ChangeResult> {
      try {
        if (!appliedChangeIds.has(change.changeId)) await writeChange(transaction, member, change);
      } catch (error) {
        return toRefusal(change.changeId, error);
      }
      appliedChangeIds.add(change.changeId);
      return { changeId: change.changeId, status: 200 };
    }

    const results: ChangeResult[] = [];
    for (const input of parsedInputs) results.push('resource' in input ? await applyChange(input) : input);
    return results;
  });
}
