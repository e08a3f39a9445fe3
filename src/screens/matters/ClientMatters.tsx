import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptySection } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction } from '../../hooks/useOffice';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRecords } from '../../hooks/useRecords';
import { sortMatters } from '../../stores/selectors/matterSelectors';
import { MatterCard } from './MatterCard';

/** The matters section of a client's screen. */
export function ClientMatters({ clientId }: { clientId: string }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const matters = useRecords((records) => sortMatters(records.listChildren('matters', 'clientId', clientId)));
  const { visibleItems, showMoreAction } = usePagedItems(matters);
  const addMatter = useEditAction(t('matters.add'), () => navigation.navigate('MatterForm', { clientId }));
  return (
    <>
      <SectionHeader title={t('matters.title')} action={addMatter} />
      {matters.length === 0 && <EmptySection message={t('matters.noneForClient')} />}
      {visibleItems.map((matter) => (
        <MatterCard key={matter.id} matter={matter} />
      ))}
      {showMoreAction && <Button variant="text" {...showMoreAction} />}
    </>
  );
}
