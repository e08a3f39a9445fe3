import { FEE_FORMS } from './builtIn/feeForms';
import { NOTICES } from './builtIn/notices';
import { PLEADINGS } from './builtIn/pleadings';
import { POWERS_OF_ATTORNEY } from './builtIn/powersOfAttorney';
import { SUBMISSIONS } from './builtIn/submissions';
import type { TemplateFields } from './templateResources';

/** A built-in form or an office template. */
export type LibraryTemplate = TemplateFields & { id: string; isBuiltIn?: true };

export const BUILT_IN_TEMPLATES: readonly LibraryTemplate[] = [
  ...POWERS_OF_ATTORNEY,
  ...NOTICES,
  ...PLEADINGS,
  ...SUBMISSIONS,
  ...FEE_FORMS,
].map((form) => ({ ...form, caseId: null, containsFees: false, containsNotes: false, isBuiltIn: true }));
