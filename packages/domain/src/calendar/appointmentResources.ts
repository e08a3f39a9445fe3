import { z } from 'zod';
import {
  createRequiredTextField,
  idField,
  MAX_NAME_LENGTH,
  reminderMinutesField,
  timestampField,
} from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';

export const appointmentSchema = z.object({
  title: createRequiredTextField(MAX_NAME_LENGTH),
  dateTime: timestampField,
  clientId: idField.nullable().default(null),
  /** The server replaces null with the author's uid. */
  ownerUid: idField.nullable().default(null),
  reminderMinutes: reminderMinutesField,
});
export type Appointment = RecordMetadata & z.output<typeof appointmentSchema>;

export const APPOINTMENT_RESOURCES = {
  appointments: {
    schema: appointmentSchema,
    references: { clientId: 'clients' },
    memberFields: ['ownerUid'],
  },
} as const satisfies Record<string, ResourceDefinition>;
