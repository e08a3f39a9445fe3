import type { CalendarDate } from '@dosseh/domain';
import { OperatorError } from '../command';
import type { ServerContext } from '../context';
import { OfficeTransaction } from '../records/officeTransaction';

/** Runs outside the API process, so it signals no socket. A device receives the date with its next pull. */
export function setSubscription(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  officeId: string,
  subscriptionUntil: CalendarDate,
): Promise<void> {
  return database.runTransaction(async (repositories) => {
    const office = await repositories.offices.lockOffice(officeId);
    if (office === undefined) throw new OperatorError(`No office has the id ${officeId}`);
    const transaction = new OfficeTransaction(
      repositories,
      { ...office, subscriptionUntil },
      clock.getTime(),
    );
    transaction.markDetailsChanged();
    await transaction.flushWrites();
  });
}
