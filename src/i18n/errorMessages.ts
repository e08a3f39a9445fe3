import { ProblemError, type Problem } from '@dosseh/domain';
import { ConnectionError } from '../services/api/apiClient';
import { hasKey } from '../utils/collections';
import { errors, fieldErrors } from './ar/errors';
import type { Formatter } from './formatter';

export function describeFieldError({ t }: Formatter, code: string): string {
  return t(hasKey(fieldErrors, code) ? `fieldErrors.${code}` : 'fieldErrors.invalid');
}

export function describeProblem(
  formatter: Formatter,
  { code, errors: invalidFields, retryAfterSeconds }: Problem,
): string {
  const { t } = formatter;
  if (invalidFields?.[0] !== undefined) return describeFieldError(formatter, invalidFields[0].code);
  const message = t(hasKey(errors, code) ? `errors.${code}` : 'errors.internal_error');
  if (retryAfterSeconds === undefined) return message;
  return `${message} ${t('common.retryAfterMinutes', { count: Math.ceil(retryAfterSeconds / 60) })}`;
}

export function describeError(formatter: Formatter, error: unknown): string {
  if (error instanceof ProblemError) return describeProblem(formatter, error.problem);
  return formatter.t(error instanceof ConnectionError ? 'errors.needs_connection' : 'errors.device_failure');
}
