import { z } from 'zod';
import { CASE_CHILD } from '../cases/caseResources';
import { createOptionalTextField, dateField, idField, MAX_NAME_LENGTH } from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';
import { amountField, positiveAmountField } from './amounts';

/** The record's id equals `caseId`, so two offline devices write one record. */
export const feeSchema = z.object({
  caseId: idField,
  agreed: amountField,
});

export const paymentSchema = z.object({
  caseId: idField,
  date: dateField,
  amount: positiveAmountField,
  /** Free text, shown as it is stored. */
  method: createOptionalTextField(MAX_NAME_LENGTH),
});
export type Payment = RecordMetadata & z.output<typeof paymentSchema>;

export const expenseSchema = z.object({
  caseId: idField,
  date: dateField,
  amount: positiveAmountField,
  label: createOptionalTextField(MAX_NAME_LENGTH),
});
export type Expense = RecordMetadata & z.output<typeof expenseSchema>;

const FEE_ACCESS = { ...CASE_CHILD, requiredFlag: 'canSeeFees' } as const;

export const FEE_RESOURCES = {
  fees: { schema: feeSchema, ...FEE_ACCESS },
  payments: { schema: paymentSchema, ...FEE_ACCESS },
  expenses: { schema: expenseSchema, ...FEE_ACCESS },
} as const satisfies Record<string, ResourceDefinition>;
