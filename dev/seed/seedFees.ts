import { addCalendarDays, type CalendarDate, type Edit } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { PAYMENT_METHODS } from '../../src/i18n/ar/fees';
import { writeEdits } from './officeFixtures';
import type { SampleCaseKey } from './sampleData';
import { getSampleId, type SeedContext } from './seedContext';

type SampleEntry = [dayOffset: number, amount: number, text: string];

interface SampleFee {
  caseKey: SampleCaseKey;
  agreed: number;
  payments: SampleEntry[];
  expenses?: SampleEntry[];
}

const { cash, instaPay, wallet, bankTransfer, cheque } = PAYMENT_METHODS;

const SAMPLE_FEES: SampleFee[] = [
  {
    caseKey: 'construction',
    agreed: 10_000,
    payments: [
      [-105, 3000, instaPay],
      [-35, 2000, cash],
    ],
    expenses: [[-102, 750, 'رسوم رفع الدعوى']],
  },
  {
    caseKey: 'signature',
    agreed: 2500,
    payments: [[-190, 2500, cash]],
    expenses: [[-188, 185.5, 'رسوم إعلان']],
  },
  { caseKey: 'alimony', agreed: 6000, payments: [[-21, 1500, wallet]] },
  {
    caseKey: 'supply',
    agreed: 85_000,
    payments: [
      [-140, 40_000, bankTransfer],
      [-9, 20_000, cheque],
    ],
    expenses: [[-80, 3000, 'أمانة خبير']],
  },
  { caseKey: 'inheritance', agreed: 30_000, payments: [[-70, 20_000, cash]] },
  { caseKey: 'cheque', agreed: 7500, payments: [[-40, 7500, instaPay]], expenses: [[-18, 240, 'انتقالات']] },
  { caseKey: 'invoices', agreed: 45_000, payments: [[-4, 22_500, bankTransfer]] },
];

function planFee({ caseKey, agreed, payments, expenses = [] }: SampleFee, today: CalendarDate): Edit[] {
  const caseId = getSampleId(caseKey);
  return [
    { resource: 'fees', id: caseId, fields: { caseId, agreed } },
    ...payments.map(([dayOffset, amount, method]): Edit => ({
      resource: 'payments',
      id: randomUUID(),
      fields: { caseId, date: addCalendarDays(today, dayOffset), amount, method },
    })),
    ...expenses.map(([dayOffset, amount, label]): Edit => ({
      resource: 'expenses',
      id: randomUUID(),
      fields: { caseId, date: addCalendarDays(today, dayOffset), amount, label },
    })),
  ];
}

export function seedFees({ context, members, today }: SeedContext): Promise<void> {
  return writeEdits(context, members.owner, [
    ...SAMPLE_FEES.flatMap((sample) => planFee(sample, today)),
    { resource: 'cases', id: getSampleId('construction'), fields: { feesShared: true } },
  ]);
}
