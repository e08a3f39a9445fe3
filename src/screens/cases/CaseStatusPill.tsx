import type { CaseStatus } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';

const STATUS_TONES: Record<CaseStatus, Tone> = {
  open: 'info',
  adjourned: 'warning',
  reserved_for_judgment: 'violet',
  decided: 'success',
  appealed: 'primary',
  closed: 'neutral',
};

export function CaseStatusPill({ status }: { status: CaseStatus }): ReactElement {
  const { t } = useFormatter();
  return <Pill tone={STATUS_TONES[status]} label={t(`cases.statuses.${status}`)} />;
}
