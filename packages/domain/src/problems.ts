import { z } from 'zod';

/** Bounds the response to a request that has thousands of unknown fields. */
const MAX_FIELD_ERROR_COUNT = 50;

const fieldErrorSchema = z.object({ field: z.string(), code: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** RFC 9457 problem details, with a stable `code` that the app maps to Arabic. */
export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  title: z.string().optional(),
  detail: z.string().optional(),
  errors: z.array(fieldErrorSchema).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A refusal that the server sends, and the app receives, as problem details. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';
  readonly problem: Problem;

  constructor(status: number, code: string, details: Omit<Problem, 'status' | 'code'> = {}) {
    super(`Request refused with status ${status} and code ${code}`);
    this.problem = { ...details, status, code };
  }
}

export function createValidationProblem(errors: readonly FieldError[]): ProblemError {
  return new ProblemError(422, 'validation_failed', { errors: errors.slice(0, MAX_FIELD_ERROR_COUNT) });
}

export function createFieldProblem(field: string, code: string): ProblemError {
  return createValidationProblem([{ field, code }]);
}

/** A zod error map that makes each issue's message a stable code. A schema's own message takes precedence. */
export const getIssueCode: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'too_short' : 'too_small';
  return 'invalid';
};

export function toFieldErrors(issue: z.core.$ZodIssue): FieldError[] {
  return issue.code === 'unrecognized_keys'
    ? issue.keys.map((field) => ({ field, code: 'unknown_field' }))
    : [{ field: issue.path.join('.'), code: issue.message }];
}

/** Parses `input`, or throws a 422 problem that lists the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: getIssueCode });
  if (result.success) return result.data;
  throw createValidationProblem(result.error.issues.flatMap(toFieldErrors));
}
