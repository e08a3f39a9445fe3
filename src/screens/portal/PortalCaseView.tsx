import { getCapacityTerm, hasResult, toCairoDate, type PortalHearing } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { EmptySection } from '../../components/EmptyState';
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
import { describeCase, describeCourt, describeResult } from '../../i18n/recordDescriptions';
import { CaseStatusPill } from '../cases/CaseStatusPill';
import { PortalDocumentCard } from './PortalDocumentCard';
import { PortalFeeSection } from './PortalFeeSection';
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
        emptyState={<EmptySection message={t('portal.noHearings')} />}
        footer={
          <>
            {fees && <PortalFeeSection fees={fees} />}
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
