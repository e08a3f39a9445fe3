// The rules by which two rows, or a row and a stored record, are the same client, case, opponent or hearing.
// `scanCandidates` and `OfficeRecordReader` must find every stored record that these rules can match.
import { toSearchKey } from '@dosseh/domain';
import { joinKey, type Identity } from './identityIndex';
import type { CaseValues, ClientValues, HearingValues, OpponentValues } from './importRows';
import { toCourtKey } from './termCells';

export type InCase<Values> = Values & { caseId: string };

export function hasClientNumber({
  mobile,
  nationalId,
}: Pick<ClientValues, 'mobile' | 'nationalId'>): boolean {
  return Boolean(mobile) || Boolean(nationalId);
}

/** A name alone matches an equal name. With an ID or a mobile, the two must share one and differ in neither. */
export function getClientIdentity({ clientName = '', nationalId = '', mobile = '' }: ClientValues): Identity {
  const nameKey = toSearchKey(clientName);
  const numberKeys = [nationalId, mobile]
    .filter((value) => value !== '')
    .map((value) => joinKey(nameKey, value));
  return {
    identifiers: [nameKey, nationalId, mobile],
    indexKeys: [nameKey, ...numberKeys],
    lookupKeys: numberKeys.length > 0 ? numberKeys : [nameKey],
  };
}

export function toCaseNumberKey(caseNumber: string): string {
  return toSearchKey(caseNumber).replace(/^0+(?=\d)/, '');
}

/** A client's cases that have no number yet differ by their opponent. A client alone names no case. */
export function getCaseIdentity(
  { clientId = '', caseNumber = '', caseYear, court = '', classification = '' }: CaseValues,
  opponentName = '',
): Identity {
  const numberKey = toCaseNumberKey(caseNumber);
  const opponentKey = numberKey === '' ? toSearchKey(opponentName) : '';
  const clientKey = joinKey(clientId, numberKey);
  return {
    identifiers: [
      clientId,
      numberKey,
      String(caseYear ?? ''),
      toCourtKey(court),
      toSearchKey(classification),
      opponentKey,
    ],
    indexKeys: numberKey === '' ? [clientKey] : [clientKey, joinKey('', numberKey)],
    lookupKeys: numberKey === '' && court === '' ? [] : [clientKey],
  };
}

export function getOpponentKey(caseId: string, name: string): string {
  return joinKey(caseId, toSearchKey(name));
}

export function getOpponentIdentity({
  caseId,
  opponentName,
  opponentCapacity,
}: InCase<OpponentValues>): Identity {
  const keys = [getOpponentKey(caseId, opponentName)];
  return { identifiers: [...keys, opponentCapacity ?? ''], indexKeys: keys, lookupKeys: keys };
}

export function getHearingIdentity(values: InCase<HearingValues>): Identity {
  const keys = [joinKey(values.caseId, values.hearingDate)];
  const details = [values.hearingTime, values.requiredAction, values.rollNumber, values.reminderMinutes];
  return {
    identifiers: [...keys, ...details.map((value) => String(value ?? ''))],
    indexKeys: keys,
    lookupKeys: keys,
  };
}
