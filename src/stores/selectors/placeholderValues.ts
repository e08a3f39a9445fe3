import {
  canBeAssignedCases,
  formatPowerCitation,
  formatReceiptNumber,
  getCapacityTerm,
  getCircuitName,
  getProceeding,
  hasResult,
  toCairoDate,
  type CalendarDate,
  type Case,
  type Client,
  type Hearing,
  type Member,
  type OfficeDetails,
  type PlaceholderValues,
  type Power,
} from '@dosseh/domain';
import { describeAmountInWords, formatAmount } from '../../i18n/amounts';
import { isolateLeftToRight, joinValues, type Formatter } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';
import type { RecordCache } from '../../services/records/recordCache';
import { listOpponents } from './caseSelectors';
import { getCaseFeeSummary, listFeeEntries } from './feeSelectors';
import { findNextHearing, listCaseHearings } from './hearingSelectors';
import { listCasePowers, listClientPowers } from './powerSelectors';
import { listPreviousStages } from './stageSelectors';

/** The records that a form is filled from. */
export interface FormSubject {
  clientId: string | null;
  caseId: string | null;
}

interface FillContext {
  records: RecordCache;
  formatter: Formatter;
  office: OfficeDetails;
  member: Member;
  today: CalendarDate;
}

/** With several candidates the user is asked, because a guess could cite the wrong power. */
function findPower(records: RecordCache, client: Client, courtCase: Case | undefined): Power | undefined {
  const linkedPower = courtCase && listCasePowers(records, courtCase)[0];
  const generalPowers = listClientPowers(records, client.id).filter(
    ({ powerKind }) => powerKind !== 'special',
  );
  return linkedPower ?? (generalPowers.length === 1 ? generalPowers[0] : undefined);
}

function getClientValues(
  { records, formatter }: FillContext,
  client: Client,
  courtCase: Case | undefined,
): PlaceholderValues {
  const power = findPower(records, client, courtCase);
  return {
    clientName: client.name,
    clientNationalId: formatter.formatDigits(client.nationalId),
    clientAddress: client.address,
    clientMobile: client.mobile && formatter.formatMobile(client.mobile),
    powerCitation: power && formatter.formatDigits(formatPowerCitation(power)),
  };
}

/** A secretary's form names the case's lawyer, or else the owner. */
function getOfficeValues(
  { records, formatter, office, member, today }: FillContext,
  courtCase: Case | undefined,
): PlaceholderValues {
  const lawyers = office.members.filter(canBeAssignedCases);
  const responsibleLawyer =
    lawyers.find(({ uid }) => courtCase?.assignedUids.includes(uid)) ??
    lawyers.find(({ role }) => role === 'owner');
  return {
    officeName: office.name,
    officeAddress: records.getRecord('letterheads', office.id)?.address,
    lawyerName: (canBeAssignedCases(member) ? member : responsibleLawyer)?.name,
    officeLawyerNames: joinValues(...lawyers.map(({ name }) => name)),
    today: formatter.formatDate(today),
  };
}

function citeFiledCase(formatter: Formatter, courtCase: Case | undefined): string | undefined {
  return courtCase?.caseNumber && describeCase(formatter, courtCase);
}

/** An appeal can be drafted from the judged case or from the appeal's own file. */
function getAppealValues({ records, formatter }: FillContext, courtCase: Case): PlaceholderValues {
  const proceeding = getProceeding(courtCase);
  if (proceeding === 'cassation') return {};
  const [previousStage] = listPreviousStages(records, courtCase.id);
  const isAppeal = proceeding === 'appeal' || previousStage !== undefined;
  const judgedCase = isAppeal ? previousStage : courtCase;
  return {
    firstInstanceCitation: citeFiledCase(formatter, judgedCase),
    firstInstanceCourt: judgedCase?.court,
    appealCourt: isAppeal ? courtCase.court : undefined,
  };
}

function getCaseValues({ records, formatter, today }: FillContext, courtCase: Case): PlaceholderValues {
  const opponents = listOpponents(records, courtCase);
  const lastHearing = listCaseHearings(records, courtCase.id).findLast(hasResult);
  const formatHearingDate = (hearing: Hearing | undefined): string | undefined =>
    hearing && formatter.formatDate(toCairoDate(hearing.dateTime), { hasWeekday: true });
  return {
    caseCitation: citeFiledCase(formatter, courtCase),
    court: courtCase.court,
    circuit: formatter.formatDigits(getCircuitName(courtCase)),
    clientCapacity: getCapacityTerm(courtCase.clientCapacity, courtCase),
    opponentName: joinValues(...opponents.map(({ name }) => name)),
    opponentCapacity: joinValues(
      ...new Set(opponents.map(({ capacity }) => getCapacityTerm(capacity, courtCase))),
    ),
    nextHearingDate: formatHearingDate(findNextHearing(records, courtCase.id, today)),
    lastHearingDate: formatHearingDate(lastHearing),
    lastHearingResult: lastHearing?.result,
  };
}

function getFeeValues({ records, formatter }: FillContext, caseId: string): PlaceholderValues {
  const { agreed, paid, remaining } = getCaseFeeSummary(records, caseId);
  const [payment] = listFeeEntries(records, 'payments', caseId);
  return {
    ...((agreed > 0 || paid > 0) && { paidFees: formatAmount(formatter, paid) }),
    ...(agreed > 0 && {
      agreedFees: formatAmount(formatter, agreed),
      agreedFeesInWords: describeAmountInWords(formatter, agreed),
      remainingFees: formatAmount(formatter, remaining),
    }),
    ...(payment && {
      lastPaymentAmount: formatAmount(formatter, payment.amount),
      lastPaymentInWords: describeAmountInWords(formatter, payment.amount),
      lastPaymentDate: formatter.formatDate(payment.date),
      lastPaymentMethod: payment.method,
      lastReceiptNumber: isolateLeftToRight(formatReceiptNumber(payment.id)),
    }),
  };
}

export function getPlaceholderValues(
  context: FillContext,
  { clientId, caseId }: FormSubject,
): PlaceholderValues {
  const courtCase = context.records.getRecord('cases', caseId);
  const client = context.records.getRecord('clients', clientId);
  return {
    ...getOfficeValues(context, courtCase),
    ...(client && getClientValues(context, client, courtCase)),
    ...(courtCase && {
      ...getCaseValues(context, courtCase),
      ...getAppealValues(context, courtCase),
      ...getFeeValues(context, courtCase.id),
    }),
  };
}
