import type { ComponentProps, ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { Banner } from '../Banner';
import { SubmitButton } from './SubmitButton';

/** Submits a form that writes the office's data. A notice replaces it while the office is read-only. */
export function OfficeSubmitButton(props: ComponentProps<typeof SubmitButton>): ReactElement {
  const { t } = useFormatter();
  return useIsReadOnly() ? (
    <Banner tone="neutral" icon="lock-closed-outline" message={t('common.readOnlyForm')} />
  ) : (
    <SubmitButton {...props} />
  );
}
