import { createFieldProblem } from '@dosseh/domain';
import type { WriteRule } from '../records/writeRules';

/** A case has one `fees` record, whose id is the case's id. */
const singleFeeRule: WriteRule<'fees'> = {
  prepareFields({ id }, { caseId }) {
    if (caseId !== undefined && caseId !== id) throw createFieldProblem('id', 'must_equal_case_id');
    return {};
  },
};

export const FEE_WRITE_RULES: WriteRule<'fees'>[] = [singleFeeRule];
