import type { ImportRow, ClientValues } from './importRows';
import type { OfficeRecords } from './officeRecords';
import type { RowGroup } from './rowGroups';

function hasNumber({ mobile, nationalId }: Pick<ClientValues, 'mobile' | 'nationalId'>): boolean {
  return Boolean(mobile) || Boolean(nationalId);
}

/**
 * Returns the rows of `group` that match `storedClient` by name alone, although a mobile or a national ID could
 * confirm it. Such a row may describe another person with the same name, whose case the stored client would see
 * in the portal.
 */
export function listUnconfirmedRows(
  group: RowGroup<ClientValues>,
  storedClient: OfficeRecords['clients'][number] | undefined,
): ImportRow[] {
  if (storedClient === undefined || !(hasNumber(storedClient) || storedClient.portalEnabled)) return [];
  const isReferenceConfirmed = group.reference === storedClient.id || hasNumber(group.values);
  return group.rows.filter(
    ({ client, clientReference }) =>
      !hasNumber(client) && !(clientReference !== undefined && isReferenceConfirmed),
  );
}
