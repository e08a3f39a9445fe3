import { getIssueCode, ProblemError } from '@dosseh/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from './useAction';

/** What a form's container needs, whatever the fields are. */
export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  isSubmitted: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | null;
}

export type AppForm<Input extends FieldValues, Output = Input> = FormStatus &
  Pick<UseFormReturn<Input, unknown, Output>, 'control' | 'getValues' | 'setValue' | 'trigger' | 'reset'>;

interface FormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** When it rejects, the form shows the cause and keeps its values. */
  onSubmit: (values: Output) => Promise<void>;
}

/** Pass to `setValue` for a value that follows from the user's choice. */
export const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true } as const;

export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Input, Output>): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getIssueCode }),
    defaultValues,
  });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function showError(message: string, error: unknown): void {
    const fieldErrors = error instanceof ProblemError ? (error.problem.errors ?? []) : [];
    const ownFieldErrors = fieldErrors.filter(({ field }) => field in form.getValues());
    for (const { field, code } of ownFieldErrors) form.setError(field as Path<Input>, { message: code });
    if (ownFieldErrors.length === 0) setErrorMessage(message);
  }

  const submission = useAction(() => {
    setErrorMessage(null);
    return form.handleSubmit(async (values) => {
      await onSubmit(values);
      setIsSubmitted(true);
    })();
  }, showError);

  const { control, getValues, setValue, trigger, reset, formState } = form;
  return {
    control,
    getValues,
    setValue,
    trigger,
    reset,
    submit: submission.start,
    isSubmitting: submission.isRunning,
    isSubmitted,
    isDirty: formState.isDirty,
    hasFieldErrors: Object.keys(formState.errors).length > 0,
    errorMessage,
  };
}
