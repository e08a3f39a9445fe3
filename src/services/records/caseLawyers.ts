import { listCaseLawyerUids, type Case, type Member } from '@dosseh/domain';
import { memoizeByIdentity } from '../../utils/collections';

/** Returns a memoized `listCaseLawyerUids`, for code that reads every active case after each change. */
export const getCaseLawyerReader = memoizeByIdentity((members: readonly Member[]) =>
  memoizeByIdentity((courtCase: Case): readonly string[] => listCaseLawyerUids(courtCase, members)),
);
