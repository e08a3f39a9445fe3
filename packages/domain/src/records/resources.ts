import type { z } from 'zod';
import { APPOINTMENT_RESOURCES } from '../calendar/appointmentResources';
import { CASE_RESOURCES } from '../cases/caseResources';
import { CLIENT_RESOURCES } from '../clients/clientResources';
import { DEADLINE_RESOURCES } from '../deadlines/deadlineResources';
import { DOCUMENT_RESOURCES } from '../documents/documentResources';
import { FEE_RESOURCES } from '../fees/feeResources';
import { HEARING_RESOURCES } from '../hearings/hearingResources';
import { LITIGATION_RESOURCES } from '../litigation/litigationResources';
import { MATTER_RESOURCES } from '../matters/matterResources';
import { MESSAGE_RESOURCES } from '../messages/messageResources';
import { TEMPLATE_RESOURCES } from '../templates/templateResources';
import type { Fields, RecordMetadata, ResourceDefinition } from './resourceDefinition';

// Rows are stored in this order, so a resource comes after every resource that it points at.
const RESOURCES = {
  ...CLIENT_RESOURCES,
  ...CASE_RESOURCES,
  ...HEARING_RESOURCES,
  ...APPOINTMENT_RESOURCES,
  ...DOCUMENT_RESOURCES,
  ...MESSAGE_RESOURCES,
  ...DEADLINE_RESOURCES,
  ...LITIGATION_RESOURCES,
  ...TEMPLATE_RESOURCES,
  ...FEE_RESOURCES,
  ...MATTER_RESOURCES,
};

export type ResourceName = keyof typeof RESOURCES;
export type FieldsOf<Name extends ResourceName> = z.output<(typeof RESOURCES)[Name]['schema']>;
export type RecordOf<Name extends ResourceName> = RecordMetadata & FieldsOf<Name>;

export interface RecordKey {
  resource: ResourceName;
  id: string;
}

/** A field that points at a record of `resource`. */
export interface RecordLink extends RecordKey {
  field: string;
}

export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[];

export function getDefinition(resource: ResourceName): ResourceDefinition<ResourceName> {
  return RESOURCES[resource];
}

/** Returns the names of a record's properties: its metadata, then its fields. */
export function listColumns(resource: ResourceName): string[] {
  return ['id', 'createdAt', 'createdBy', 'deletedAt', ...Object.keys(getDefinition(resource).schema.shape)];
}

function collectLinks(targets: Readonly<Record<string, ResourceName>> = {}, fields: Fields): RecordLink[] {
  const links: RecordLink[] = [];
  for (const [field, resource] of Object.entries(targets)) {
    const id = fields[field];
    if (typeof id === 'string') links.push({ field, resource, id });
  }
  return links;
}

export function listParentLinks(resource: ResourceName, fields: Fields): RecordLink[] {
  return collectLinks(getDefinition(resource).parents, fields);
}

/** Returns the parents and the references that `fields` point at. */
export function listLinks(resource: ResourceName, fields: Fields): RecordLink[] {
  return [...listParentLinks(resource, fields), ...collectLinks(getDefinition(resource).references, fields)];
}

/** Returns each resource that has `parent` as a direct parent, with the field that points at it. */
export function listChildResources(parent: ResourceName): { resource: ResourceName; field: string }[] {
  return RESOURCE_NAMES.flatMap((resource) =>
    Object.entries(getDefinition(resource).parents ?? {})
      .filter(([, target]) => target === parent)
      .map(([field]) => ({ resource, field })),
  );
}

export function formatRecordKey({ resource, id }: RecordKey): string {
  return `${resource}/${id}`;
}
