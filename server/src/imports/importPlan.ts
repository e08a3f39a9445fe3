import {
  groupItems,
  toCairoDate,
  type FieldsOf,
  type ImportedResource,
  type ImportField,
} from '@dosseh/domain';
import { forEachYielding } from '../iteration';
import { listUnconfirmedRows } from './clientConfirmation';
import {
  getCaseIdentity,
  getClientIdentity,
  getHearingIdentity,
  getOpponentIdentity,
  getOpponentKey,
  toCaseNumberKey,
} from './identities';
import { joinKey } from './identityIndex';
import { toCaseFields, toClientFields, toHearingFields, toLitigantFields } from './recordFields';
import type { OfficeRecord } from './importRepository';
import { hasAnyValue, hasClientMention, type ImportRow } from './importRows';
import type { OfficeRecordReader } from './officeRecords';
import { groupMentions, matchKnownRecords, type KnownRecord, type Mention, type RowGroup } from './rowGroups';

export interface PlannedRecord<Name extends ImportedResource> {
  id: string;
  /** False for a record that the office already has, which the import leaves as it is. */
  isNew: boolean;
  fields: FieldsOf<Name>;
}

/** The records that the rows without errors describe. */
export type ImportPlan = { [Name in ImportedResource]: PlannedRecord<Name>[] };

function isValid(row: ImportRow): boolean {
  return row.source.errors.length === 0;
}

function listReferences(groups: readonly RowGroup<unknown>[]): string[] {
  return groups.flatMap(({ reference }) => reference ?? []);
}

function reportMissingField({ rows }: RowGroup<unknown>, field: ImportField): void {
  for (const row of rows) row.source.addError(field, 'required');
}

/** The first record with each id holds its current values. */
function indexById<Item extends { id: string }>(records: readonly Item[]): Map<string | undefined, Item> {
  return new Map(records.map((record) => [record.id, record] as const).reverse());
}

function* listKnownClients(clients: readonly OfficeRecord<'clients'>[]): Generator<KnownRecord> {
  for (const { id, name, mobile, nationalId } of clients) {
    yield { id, identity: getClientIdentity({ clientName: name, mobile, nationalId }) };
  }
}

function* listKnownCases(
  cases: readonly OfficeRecord<'cases'>[],
  litigants: readonly OfficeRecord<'litigants'>[],
): Generator<KnownRecord> {
  const litigantsByCaseId = groupItems(litigants, ({ caseId }) => caseId);
  for (const courtCase of cases) {
    for (const { name } of litigantsByCaseId.get(courtCase.id) ?? [{ name: '' }]) {
      yield { id: courtCase.id, identity: getCaseIdentity(courtCase, name) };
    }
  }
}

class ImportPlanner {
  readonly plan: ImportPlan = { clients: [], cases: [], litigants: [], hearings: [] };
  private readonly clientIdsByRow = new Map<ImportRow, string>();
  private readonly unconfirmedRows = new Set<ImportRow>();
  private readonly casesByRow = new Map<ImportRow | undefined, PlannedRecord<'cases'>>();

  constructor(
    private readonly rows: readonly ImportRow[],
    private readonly office: OfficeRecordReader,
    private readonly createId: () => string,
  ) {}

  async planClients(): Promise<void> {
    const reportAmbiguity = (row: ImportRow): void => row.source.addError('clientName', 'ambiguous_client');
    const groups = await this.groupRows(reportAmbiguity, (row) => {
      if (!hasClientMention(row)) return undefined;
      return {
        row,
        values: row.client,
        identity: getClientIdentity(row.client),
        reference: row.clientReference,
      };
    });
    const clients = await this.office.listClients(
      listReferences(groups),
      groups.map(({ values }) => values),
    );
    await matchKnownRecords(groups, listKnownClients(clients), reportAmbiguity);
    const officeClients = indexById(clients);
    await forEachYielding(groups, (group) => {
      if (group.values.clientName === undefined) reportMissingField(group, 'clientName');
      if (!group.rows.some(isValid)) return;
      const { id } = this.addRecord('clients', group.existingId, toClientFields(group.values));
      for (const row of group.rows) this.clientIdsByRow.set(row, id);
      for (const row of listUnconfirmedRows(group, officeClients.get(id))) this.unconfirmedRows.add(row);
    });
  }

  /** A row without a client or a court cannot add a case, but it can add to one that the file or the office has. */
  async planCases(): Promise<void> {
    const reportAmbiguity = (row: ImportRow): void => row.source.addError('caseNumber', 'ambiguous_case');
    const groups = await this.groupRows(reportAmbiguity, (row) => {
      const { courtCase, caseReference, opponent, hearing } = row;
      if ((caseReference ?? opponent ?? hearing) === undefined && !hasAnyValue(courtCase)) return undefined;
      const values = { clientId: this.clientIdsByRow.get(row), ...courtCase };
      return {
        row,
        values,
        identity: getCaseIdentity(values, opponent?.opponentName),
        reference: caseReference,
      };
    });
    const cases = await this.office.listCases(listReferences(groups), this.listExistingIds('clients'));
    const unnumberedCases = cases.filter(({ caseNumber }) => toCaseNumberKey(caseNumber) === '');
    const litigants = await this.office.listCaseChildren(
      'litigants',
      unnumberedCases.map(({ id }) => id),
    );
    await matchKnownRecords(groups, listKnownCases(cases, litigants), reportAmbiguity);
    const officeCases = indexById(cases);
    await forEachYielding(groups, (group) => {
      const values = officeCases.get(group.existingId) ?? group.values;
      if (values.clientId === undefined) reportMissingField(group, 'clientName');
      if (values.court === undefined) reportMissingField(group, 'court');
      if (group.existingId === undefined) this.reportUnconfirmedClient(group);
      if (!group.rows.some(isValid)) return;
      const courtCase = this.addRecord('cases', group.existingId, toCaseFields(values));
      for (const row of group.rows) this.casesByRow.set(row, courtCase);
    });
  }

  async planLitigants(): Promise<void> {
    const reportAmbiguity = (row: ImportRow): void =>
      row.source.addError('opponentName', 'conflicting_value');
    const groups = await this.groupRows(reportAmbiguity, (row) => {
      const values = this.attachCase(row, row.opponent);
      return values && { row, values, identity: getOpponentIdentity(values) };
    });
    const idsByKey = new Map<string, string>();
    const litigants = await this.office.listCaseChildren('litigants', this.listExistingIds('cases'));
    await forEachYielding(litigants, ({ id, caseId, name }) =>
      idsByKey.set(getOpponentKey(caseId, name), id),
    );
    await forEachYielding(groups, ({ values, rows, identity }) => {
      const clientCapacity = this.casesByRow.get(rows[0])?.fields.clientCapacity ?? 'other';
      this.addRecord(
        'litigants',
        idsByKey.get(joinKey(...identity.lookupKeys)),
        toLitigantFields(values, clientCapacity),
      );
    });
  }

  /** The office has a hearing already when its case has one on the same day, at whatever time. */
  async planHearings(): Promise<void> {
    const reportAmbiguity = (row: ImportRow): void => row.source.addError('hearingDate', 'conflicting_value');
    const groups = await this.groupRows(reportAmbiguity, (row) => {
      const values = this.attachCase(row, row.hearing);
      return values && { row, values, identity: getHearingIdentity(values) };
    });
    const idsByKey = new Map<string, string>();
    const hearings = await this.office.listCaseChildren('hearings', this.listExistingIds('cases'));
    await forEachYielding(hearings, ({ id, caseId, dateTime }) =>
      idsByKey.set(joinKey(caseId, toCairoDate(dateTime)), id),
    );
    await forEachYielding(groups, ({ values }) => {
      this.addRecord(
        'hearings',
        idsByKey.get(joinKey(values.caseId, values.hearingDate)),
        toHearingFields(values),
      );
    });
  }

  private reportUnconfirmedClient({ rows }: RowGroup<unknown>): void {
    const clientRows = rows.filter((row) => this.clientIdsByRow.has(row));
    if (!clientRows.every((row) => this.unconfirmedRows.has(row))) return;
    for (const row of clientRows) row.source.addError('clientName', 'unconfirmed_client');
  }

  private async groupRows<Values extends object>(
    reportAmbiguity: (row: ImportRow) => void,
    getMention: (row: ImportRow) => Mention<Values> | undefined,
  ): Promise<RowGroup<Values>[]> {
    const mentions: Mention<Values>[] = [];
    await forEachYielding(this.rows, (row) => {
      const mention = isValid(row) ? getMention(row) : undefined;
      if (mention !== undefined) mentions.push(mention);
    });
    return groupMentions(mentions, reportAmbiguity);
  }

  private attachCase<Values>(
    row: ImportRow,
    values: Values | undefined,
  ): (Values & { caseId: string }) | undefined {
    const caseId = this.casesByRow.get(row)?.id;
    return caseId === undefined || values === undefined ? undefined : { caseId, ...values };
  }

  private addRecord<Name extends ImportedResource>(
    resource: Name,
    existingId: string | undefined,
    fields: FieldsOf<Name>,
  ): PlannedRecord<Name> {
    const record = { id: existingId ?? this.createId(), isNew: existingId === undefined, fields };
    this.plan[resource].push(record);
    return record;
  }

  private listExistingIds(resource: ImportedResource): string[] {
    return this.plan[resource].filter(({ isNew }) => !isNew).map(({ id }) => id);
  }
}

/** Adds an error to each row that is incomplete, ambiguous or in conflict with another. */
export async function planImport(
  rows: readonly ImportRow[],
  office: OfficeRecordReader,
  createId: () => string,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(rows, office, createId);
  await planner.planClients();
  await planner.planCases();
  await planner.planLitigants();
  await planner.planHearings();
  return planner.plan;
}
