import type { FieldsOf, MemberAccess, RecordOf, ResourceName } from '@dosseh/domain';
import { appointmentOwnerRule } from '../appointments/appointmentWriteRules';
import { CASE_WRITE_RULES } from '../cases/caseWriteRules';
import { DOCUMENT_WRITE_RULES } from '../documents/documentWriteRules';
import { FEE_WRITE_RULES } from '../fees/feeWriteRules';
import { messageWriteRule } from '../messages/messageWriteRules';
import { hearingNotificationRule } from '../notifications/hearingNotificationRule';
import { codeRevocationRule } from '../portal/accessCodeStaging';
import { listPortalSignalRules } from '../portal/portalSignals';
import { statementWithdrawalRule } from '../portal/statementWithdrawalRule';
import type { OfficeTransaction } from './officeTransaction';

export interface Write<Name extends ResourceName> {
  transaction: OfficeTransaction;
  author: MemberAccess;
  id: string;
  /** Undefined when the write creates the record. */
  previous: RecordOf<Name> | undefined;
}

/** What is particular to writing one resource. */
export interface WriteRule<Name extends ResourceName> {
  /** Runs before the merge. Returns the fields that the server adds or overrides, or throws a problem. */
  prepareFields?(
    write: Write<Name>,
    fields: Partial<FieldsOf<Name>>,
  ): Partial<FieldsOf<Name>> | Promise<Partial<FieldsOf<Name>>>;
  /** Runs after `current` is staged, so it must not throw a problem. */
  applyEffects?(write: Write<Name>, current: RecordOf<Name>): Promise<void> | void;
}

export function listWriteRules(resource: ResourceName): WriteRule<ResourceName>[] {
  const rulesByResource: { [Name in ResourceName]?: WriteRule<Name>[] } = {
    clients: [codeRevocationRule],
    messages: [messageWriteRule],
    fees: FEE_WRITE_RULES,
    appointments: [appointmentOwnerRule],
    hearings: [hearingNotificationRule],
    cases: [...CASE_WRITE_RULES, statementWithdrawalRule],
    documents: DOCUMENT_WRITE_RULES,
  };
  return [...(rulesByResource[resource] ?? []), ...listPortalSignalRules(resource)];
}
