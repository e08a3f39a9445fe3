import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useMember } from '../../hooks/useOffice';

export function NoCasesState(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { role } = useMember();
  return (
    <EmptyState
      icon="briefcase-outline"
      title={t('cases.emptyTitle')}
      message={t(role === 'lawyer' ? 'cases.unassignedMessage' : 'cases.emptyMessage')}
      action={useEditAction(t('cases.add'), () => navigation.navigate('CaseForm', {}))}
    />
  );
}
