import { addCalendarDays, canReadAllCases } from '@dosseh/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { BACK_ICON, FORWARD_ICON } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { EqualColumns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useMember, useOffice } from '../../hooks/useOffice';
import { usePdfActions, type PdfFile } from '../../hooks/usePdfActions';
import { useLawyerOptions } from '../../hooks/usePickerOptions';
import { usePrintPage } from '../../hooks/usePrintPage';
import { useRecords } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { HearingFormSheet } from '../hearings/HearingFormSheet';
import { RollCard } from './RollCard';
import { buildRollPage } from './rollPage';
import { listRollRows, type RollRow } from './rollRows';

function RollActions({ title, rows }: { title: string; rows: readonly RollRow[] }): ReactElement {
  const formatter = useFormatter();
  const renderPage = usePrintPage();
  const { printPdf, sharePdf } = usePdfActions();
  const createPdf = async (): Promise<PdfFile> => ({
    title,
    ...(await renderPage(buildRollPage(formatter, title, rows))),
  });
  const printing = useAction(async () => printPdf(await createPdf()));
  const sharing = useAction(async () => sharePdf(await createPdf()));
  return (
    <BottomBar hasBorder>
      <EqualColumns gap="sm">
        <Button
          icon="print-outline"
          label={formatter.t('roll.print')}
          isLoading={printing.isRunning}
          onPress={printing.start}
        />
        <Button
          variant="outlined"
          icon="share-outline"
          label={formatter.t('roll.share')}
          isLoading={sharing.isRunning}
          onPress={sharing.start}
        />
      </EqualColumns>
    </BottomBar>
  );
}

export function RollScreen({ route, navigation }: ScreenProps<'Roll'>): ReactElement {
  const { date } = route.params;
  const formatter = useFormatter();
  const { t } = formatter;
  const member = useMember();
  const { members } = useOffice();
  const isReadOnly = useIsReadOnly();
  const lawyerOptions = useLawyerOptions();
  // A lawyer's phone holds only their own cases, so it cannot produce the office's roll.
  const [lawyerUid, setLawyerUid] = useState(canReadAllCases(member) ? null : member.uid);
  const [editedIds, setEditedIds] = useState<{ hearingId: string; caseId: string } | null>(null);
  const rows = useRecords<RollRow[]>(
    useCallback(
      (records) => listRollRows(records, formatter, { date, lawyerUid, members }),
      [formatter, date, lawyerUid, members],
    ),
  );
  const dateText = formatter.formatDate(date, { hasWeekday: true });
  const lawyerName = lawyerOptions.find(({ value }) => value === lawyerUid)?.label;

  const moveDate = (dayCount: number): void =>
    navigation.setParams({ date: addCalendarDays(date, dayCount) });
  const openHearing = useCallback(
    (hearingId: string, caseId: string) =>
      isReadOnly ? navigation.navigate('CaseDetail', { caseId }) : setEditedIds({ hearingId, caseId }),
    [isReadOnly, navigation],
  );

  return (
    <Screen>
      <Header
        title={t('roll.title')}
        subtitle={dateText}
        actions={
          <>
            <IconButton
              hasCircle
              icon={BACK_ICON}
              label={t('roll.previousDay')}
              onPress={() => moveDate(-1)}
            />
            <IconButton hasCircle icon={FORWARD_ICON} label={t('roll.nextDay')} onPress={() => moveDate(1)} />
          </>
        }
      >
        {canReadAllCases(member) && lawyerOptions.length > 1 && (
          <ScrollingChipRow>
            {[{ value: null, label: t('roll.wholeOffice') }, ...lawyerOptions].map(({ value, label }) => (
              <Chip
                key={String(value)}
                isOnHeader
                label={label}
                isSelected={value === lawyerUid}
                onPress={() => setLawyerUid(value)}
              />
            ))}
          </ScrollingChipRow>
        )}
      </Header>
      <ScreenList
        items={rows}
        renderItem={({ cells, ...row }) => <RollCard {...row} {...cells} onOpen={openHearing} />}
        emptyState={
          <EmptyState
            icon="calendar-clear-outline"
            title={t('roll.emptyTitle')}
            message={t('roll.emptyMessage')}
          />
        }
      >
        <SyncBanner />
      </ScreenList>
      {rows.length > 0 && (
        <RollActions
          title={joinValues(t('roll.documentTitle', { date: dateText }), lawyerName)}
          rows={rows}
        />
      )}
      {editedIds && <HearingFormSheet {...editedIds} onClose={() => setEditedIds(null)} />}
    </Screen>
  );
}
