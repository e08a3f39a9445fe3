import { hasClientNumber } from './identities';
import type { OfficeRecord } from './importRepository';
import type { ImportRow, ClientValues } from './importRows';
import type { RowGroup } from './rowGroups';

/**
 * Returns the rows of `group` that match `storedClient` by name alone, although a mobile or a national ID could
 * confirm it. Such a row may describe another person with the same name, whose case the stored client would see
 * in the portal.
 */
export function listUnconfirmedRows(
  group: RowGroup<ClientValues>,
  storedClient: OfficeRecord<'clients'> | undefined,
): ImportRow[] {
  if (storedClient === undefined || !(hasClientNumber(storedClient) || storedClient.portalEnabled)) return [];
  const isReferenceConfirmed = group.reference === storedClient.id || hasClientNumber(group.values);
  return group.rows.filter(
    ({ client, clientReference }) =>
      !hasClientNumber(client) && !(clientReference !== undefined && isReferenceConfirmed),
  );
}
