import type { CalendarDate } from '@dosseh/domain';
import { OperatorError } from '../command';
import type { ServerContext } from '../context';
import { commitOfficeTransaction } from '../records/officeTransaction';

/** Runs outside the API process, so it signals no socket. A device receives the date with its next pull. */
export async function setSubscription(
  context: Pick<ServerContext, 'database' | 'clock'>,
  officeId: string,
  subscriptionUntil: CalendarDate,
): Promise<void> {
  if ((await context.database.offices.findOffice(officeId)) === undefined)
    throw new OperatorError(`No office has the id ${officeId}`);
  await commitOfficeTransaction(context, officeId, (transaction) => {
    transaction.office.subscriptionUntil = subscriptionUntil;
    transaction.markDetailsChanged();
  });
}
