import { hasResult, toCairoDate, type Hearing } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptySection, EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/OptionsMenu';
import { PendingBadge } from '../../components/PendingBadge';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useEditAction, useIsReadOnly } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { describeResult } from '../../i18n/recordDescriptions';
import { listCaseHearings } from '../../stores/selectors/hearingSelectors';
import type { CaseTabProps } from '../cases/caseTabProps';
import { CaseStages } from '../stages/CaseStages';
import { CaseDueItems } from './CaseDueItems';
import { CaseFollowUp } from './CaseFollowUp';
import { HearingFormSheet } from './HearingFormSheet';
import { HearingResultSheet } from './HearingResultSheet';
import { OpenHearingCard } from './OpenHearingCard';

type Sheet = { kind: 'form'; hearing?: Hearing } | { kind: 'result' | 'menu'; hearing: Hearing };

function PastHearingCard({ hearing, onPress }: { hearing: Hearing; onPress: () => void }): ReactElement {
  const formatter = useFormatter();
  return (
    <Card onPress={useIsReadOnly() ? undefined : onPress}>
      <ListRow
        leading={<Icon name="checkmark-circle" size={24} color="success" />}
        title={describeResult(formatter, hearing)}
        subtitle={formatter.formatDate(toCairoDate(hearing.dateTime), { hasWeekday: true })}
        trailing={<PendingBadge resource="hearings" id={hearing.id} />}
      />
    </Card>
  );
}

export function HearingsTab({ courtCase, header }: CaseTabProps): ReactElement {
  const { t, formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const hearings = useRecords((records) => listCaseHearings(records, courtCase.id));
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const addHearing = useEditAction(t('hearings.add'), () => setSheet({ kind: 'form' }));
  const closeSheet = (): void => setSheet(null);
  const renderHearing = useCallback(
    (hearing: Hearing) => (
      <PastHearingCard hearing={hearing} onPress={() => setSheet({ kind: 'menu', hearing })} />
    ),
    [],
  );

  return (
    <>
      <ScreenList
        header={header}
        items={hearings.filter(hasResult).reverse()}
        renderItem={renderHearing}
        footer={<CaseFollowUp courtCase={courtCase} />}
        emptyState={
          hearings.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title={t('hearings.emptyTitle')}
              message={t('hearings.emptyMessage')}
              action={addHearing}
            />
          ) : (
            <EmptySection message={t('hearings.noPrevious')} />
          )
        }
      >
        {hearings
          .filter((hearing) => !hasResult(hearing))
          .map((hearing) => (
            <OpenHearingCard
              key={hearing.id}
              hearing={hearing}
              onEdit={() => setSheet({ kind: 'form', hearing })}
              onEnterResult={() => setSheet({ kind: 'result', hearing })}
            />
          ))}
        <CaseDueItems caseId={courtCase.id} done={false} />
        <CaseStages courtCase={courtCase} />
        {hearings.length > 0 && <SectionHeader title={t('hearings.previous')} action={addHearing} />}
      </ScreenList>
      {sheet?.kind === 'form' && (
        <HearingFormSheet caseId={courtCase.id} hearingId={sheet.hearing?.id} onClose={closeSheet} />
      )}
      {sheet?.kind === 'result' && <HearingResultSheet hearing={sheet.hearing} onClose={closeSheet} />}
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={formatDateTime(sheet.hearing.dateTime, { hasWeekday: true })}
          items={[
            {
              icon: 'create-outline',
              label: t('hearings.editResult'),
              onPress: () => setSheet({ ...sheet, kind: 'result' }),
            },
            {
              icon: 'calendar-outline',
              label: t('hearings.editTitle'),
              onPress: () => setSheet({ ...sheet, kind: 'form' }),
            },
            {
              icon: 'chatbubble-outline',
              label: t('clientUpdate.title'),
              onPress: () => navigation.navigate('ClientUpdate', { hearingId: sheet.hearing.id }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
