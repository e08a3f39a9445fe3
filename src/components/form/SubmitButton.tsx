import type { ReactElement } from 'react';
import type { FormStatus } from '../../hooks/useAppForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { IconName } from '../Icon';

interface SubmitButtonProps {
  form: FormStatus;
  label: string;
  variant?: 'filled' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
}

/** Submits `form`, and shows above itself a failure that belongs to no field. */
export function SubmitButton({ form, ...props }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.errorMessage !== null && <Banner tone="error" message={form.errorMessage} />}
      <Button {...props} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
