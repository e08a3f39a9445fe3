import {
  BUILT_IN_TEMPLATES,
  hasFlag,
  hasPlaceholderGroup,
  type LibraryTemplate,
  type MemberAccess,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';

export function usesFeeData({ containsFees, body }: LibraryTemplate): boolean {
  return containsFees || hasPlaceholderGroup(body, 'fees');
}

const buildLibrary = memoizeByIdentity((officeTemplates: readonly LibraryTemplate[]) => {
  const all = [
    ...[...officeTemplates].sort((first, second) => compareText(first.title, second.title)),
    ...BUILT_IN_TEMPLATES,
  ];
  return { all, withoutFeeData: all.filter((template) => !usesFeeData(template)) };
});

/** Returns the templates that `member` may use: the office's by title, then the built-in ones. */
export function listLibraryTemplates(records: RecordCache, member: MemberAccess): LibraryTemplate[] {
  const { all, withoutFeeData } = buildLibrary(records.listRecords('templates'));
  return hasFlag(member, 'canSeeFees') ? all : withoutFeeData;
}
