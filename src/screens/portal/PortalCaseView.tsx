import {
  getCapacityTerm,
  hasResult,
  toCairoDate,
  type CalendarDate,
  type PortalFees,
  type PortalHearing,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { DetailHeader } from '../../components/Header';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { MissingRecord } from '../../components/MissingRecord';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { formatAmount } from '../../i18n/amounts';
import { describeCase, describeCourt, describeResult } from '../../i18n/recordDescriptions';
import { CaseStatusPill } from '../cases/CaseStatusPill';
import { PortalDocumentCard } from './PortalDocumentsView';
import { PortalFeeProgress } from './PortalFeeProgress';
import type { PortalViewProps } from './portalViewProps';

function PortalHearingCard({ hearing }: { hearing: PortalHearing }): ReactElement {
  const formatter = useFormatter();
  const { t, formatDate, formatDateTime } = formatter;
  const date = toCairoDate(hearing.dateTime);
  const isPast = date < useToday() || hasResult(hearing);
  return (
    <Card>
      {isPast ? (
        <ListRow
          icon="checkmark"
          tone="neutral"
          title={formatDate(date, { hasWeekday: true })}
          subtitle={describeResult(formatter, hearing) || t('portal.noResultYet')}
        />
      ) : (
        <ListRow
          icon="calendar-outline"
          title={formatDateTime(hearing.dateTime, { hasWeekday: true })}
          trailing={<Pill tone="info" label={t('portal.upcoming')} />}
        />
      )}
    </Card>
  );
}

function FeeEntryRow({
  title,
  date,
  amount,
}: {
  title: string;
  date: CalendarDate;
  amount: number;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <ListRow
      title={title}
      subtitle={formatter.formatDate(date)}
      trailing={<AppText weight="bold">{formatAmount(formatter, amount)}</AppText>}
    />
  );
}

function FeeSection({ fees }: { fees: PortalFees }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <SectionHeader title={t('portal.fees')} />
      <Card>
        <PortalFeeProgress fees={fees} />
        {fees.payments.map(({ id, date, amount }) => (
          <FeeEntryRow key={id} title={t('portal.payment')} date={date} amount={amount} />
        ))}
      </Card>
      {fees.expenses.length > 0 && (
        <>
          <SectionHeader title={t('portal.expenses')} />
          <RowGroup>
            {fees.expenses.map(({ id, label, date, amount }) => (
              <FeeEntryRow key={id} title={label || t('portal.expense')} date={date} amount={amount} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function PortalCaseView({
  caseId,
  snapshot,
  onOpenDocument,
  banners,
}: PortalViewProps & { caseId: string }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const courtCase = snapshot.cases.find(({ id }) => id === caseId);
  if (courtCase === undefined) return <MissingRecord />;
  const { status, hearings, litigants, fees } = courtCase;
  const documents = snapshot.documents.filter((document) => document.caseId === caseId);

  return (
    <Screen>
      <ScreenList
        header={
          <DetailHeader
            title={describeCase(formatter, courtCase)}
            subtitle={describeCourt(formatter, courtCase)}
          >
            <Row>
              <CaseStatusPill status={status} />
            </Row>
            <AppText color="onPrimary">{t(`portal.statusMeanings.${status}`)}</AppText>
          </DetailHeader>
        }
        items={[...hearings].reverse()}
        renderItem={(hearing) => <PortalHearingCard hearing={hearing} />}
        emptyState={<AppText color="textMuted">{t('portal.noHearings')}</AppText>}
        footer={
          <>
            {fees && <FeeSection fees={fees} />}
            {documents.length > 0 && <SectionHeader title={t('portal.tabs.documents')} />}
            {documents.map((document) => (
              <PortalDocumentCard key={document.id} document={document} onOpen={onOpenDocument} />
            ))}
            {litigants.length > 0 && (
              <>
                <SectionHeader title={t('portal.parties')} />
                <RowGroup>
                  {litigants.map(({ id, name, capacity }) => (
                    <ListRow
                      key={id}
                      icon="person-outline"
                      title={name}
                      subtitle={getCapacityTerm(capacity, courtCase)}
                    />
                  ))}
                </RowGroup>
              </>
            )}
          </>
        }
      >
        {banners}
        <SectionHeader title={t('cases.tabs.hearings')} />
      </ScreenList>
    </Screen>
  );
}
