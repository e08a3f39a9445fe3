import {
  areValuesEqual,
  getFollowingHearingId,
  hearingSchema,
  listCaseLawyerUids,
  type Hearing,
  type Member,
  type PushPayload,
} from '@dosseh/domain';
import type { PushGateway } from '../gateways/pushGateway';
import type { OfficeTransaction } from '../records/officeTransaction';
import type { WriteRule } from '../records/writeRules';

/** A lawyer with more changed hearings in one transaction, such as an import, gets one `hearing_batch`. */
const MAX_ITEMIZED_HEARING_COUNT = 5;

const HEARING_FIELDS = hearingSchema.keyof().options;

type HearingPayload = Extract<PushPayload, { hearingId: string }>;

/** The net effect of one transaction on one hearing. */
interface HearingWrite {
  authorUid: string;
  previous: Hearing | undefined;
  current: Hearing;
}

type WritesByHearingId = Map<string, HearingWrite>;

const writesByTransaction = new WeakMap<OfficeTransaction, WritesByHearingId>();

/** Returns null for a write that needs no notification. */
function classifyWrite(
  { previous, current }: HearingWrite,
  writes: WritesByHearingId,
): HearingPayload['kind'] | null {
  const isDeleted = current.deletedAt !== null;
  if (previous === undefined || previous.deletedAt !== null) return isDeleted ? null : 'hearing_added';
  if (isDeleted) return 'hearing_deleted';
  // An adjournment writes two hearings, and the following one carries the new date.
  if (previous.nextDate !== current.nextDate && writes.has(getFollowingHearingId(current.id))) return null;
  return HEARING_FIELDS.every((field) => areValuesEqual(previous[field], current[field]))
    ? null
    : 'hearing_changed';
}

function groupPayloadsByRecipient(
  { loader, office: { officeId } }: OfficeTransaction,
  members: readonly Member[],
  writes: WritesByHearingId,
): Map<string, HearingPayload[]> {
  const payloadsByUid = new Map<string, HearingPayload[]>(members.map(({ uid }) => [uid, []]));
  for (const write of writes.values()) {
    const { authorUid, current } = write;
    const kind = classifyWrite(write, writes);
    const courtCase = loader.getRecord('cases', current.caseId);
    if (kind === null || courtCase === undefined || !loader.isVisible('cases', courtCase)) continue;
    const payload = { officeId, kind, authorUid, caseId: courtCase.id, hearingId: current.id };
    for (const uid of listCaseLawyerUids(courtCase, members)) {
      if (uid !== authorUid) payloadsByUid.get(uid)?.push(payload);
    }
  }
  return payloadsByUid;
}

function summarizePayloads(payloads: readonly HearingPayload[]): readonly PushPayload[] {
  const [first] = payloads;
  if (first === undefined || payloads.length <= MAX_ITEMIZED_HEARING_COUNT) return payloads;
  return [{ officeId: first.officeId, kind: 'hearing_batch', authorUid: first.authorUid }];
}

async function sendPayloads(push: PushGateway, payloadsByUid: Map<string, HearingPayload[]>): Promise<void> {
  for (const [uid, payloads] of payloadsByUid) {
    for (const payload of summarizePayloads(payloads)) await push.send([uid], payload);
  }
}

/** Collects a transaction's hearing writes, and notifies the other lawyers of each case after the commit. */
export const hearingNotificationRule: WriteRule<'hearings'> = {
  async applyEffects({ transaction, author, id, previous }, current) {
    const writes = writesByTransaction.get(transaction) ?? new Map<string, HearingWrite>();
    if (writes.size === 0) {
      const members = await transaction.listMembers();
      writesByTransaction.set(transaction, writes);
      transaction.commitCallbacks.push(({ push }) =>
        sendPayloads(push, groupPayloadsByRecipient(transaction, members, writes)),
      );
    }
    const firstWrite = writes.get(id) ?? { authorUid: author.uid, previous };
    writes.set(id, { ...firstWrite, current });
  },
};
