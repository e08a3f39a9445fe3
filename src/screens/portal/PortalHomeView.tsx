import { listUpcomingHearings } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GradientHeader, HeaderTitle } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Expanded, Row } from '../../components/Layout';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { describeEventTime } from '../../i18n/notificationDescriptions';
import { describeCourt } from '../../i18n/recordDescriptions';
import { PortalCaseCard } from './PortalCaseCard';
import { PortalDocumentCard } from './PortalDocumentCard';
import type { PortalViewProps } from './portalViewProps';

const CARD_OVERLAP = 38;
const LATEST_DOCUMENT_COUNT = 3;

function NextHearingCard({ snapshot, onOpenCase }: PortalViewProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const [next] = listUpcomingHearings(snapshot.cases, useToday());
  return (
    <Card onPress={next && (() => onOpenCase(next.courtCase.id))}>
      <Row>
        <IconTile name="calendar-outline" />
        <Expanded>
          {next && (
            <AppText size="xs" color="textSecondary">
              {t('portal.nextHearing')}
            </AppText>
          )}
          <AppText size="md" weight="bold">
            {next ? describeEventTime(formatter, next.hearing.dateTime) : t('portal.noNextHearing')}
          </AppText>
          <AppText size="xs" color="textSecondary">
            {next ? describeCourt(formatter, next.courtCase) : t('portal.noNextHearingHint')}
          </AppText>
        </Expanded>
      </Row>
    </Card>
  );
}

function GreetingHeader(view: PortalViewProps): ReactElement {
  const { t } = useFormatter();
  return (
    <View>
      <GradientHeader style={styles.header}>
        <AppText size="xs" color="onPrimaryMuted">
          {view.snapshot.officeName}
        </AppText>
        <HeaderTitle title={t('portal.greeting', { name: view.snapshot.clientName })} />
      </GradientHeader>
      <View style={styles.overlap}>
        <NextHearingCard {...view} />
      </View>
    </View>
  );
}

export function PortalHomeView({
  hasGreeting,
  onShowAllDocuments,
  ...view
}: PortalViewProps & { hasGreeting: boolean; onShowAllDocuments: () => void }): ReactElement {
  const { t } = useFormatter();
  const { cases, documents } = view.snapshot;
  return (
    <ScreenList
      header={hasGreeting && <GreetingHeader {...view} />}
      items={[...cases].sort(
        (first, second) => Number(first.status === 'closed') - Number(second.status === 'closed'),
      )}
      renderItem={(courtCase) => (
        <PortalCaseCard courtCase={courtCase} onPress={() => view.onOpenCase(courtCase.id)} />
      )}
      emptyState={
        <EmptyState
          icon="briefcase-outline"
          title={t('portal.noCasesTitle')}
          message={t('portal.noCasesMessage')}
        />
      }
      footer={
        documents.length > 0 && (
          <>
            <SectionHeader
              title={t('portal.latestDocuments')}
              action={{ label: t('common.all'), onPress: onShowAllDocuments }}
            />
            {documents.slice(0, LATEST_DOCUMENT_COUNT).map((document) => (
              <PortalDocumentCard key={document.id} document={document} onOpen={view.onOpenDocument} />
            ))}
          </>
        )
      }
    >
      {view.banners}
      {!hasGreeting && <NextHearingCard {...view} />}
      {cases.length > 0 && <SectionHeader title={t('portal.tabs.cases')} />}
    </ScreenList>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingBottom: CARD_OVERLAP + SPACING.md },
  overlap: { marginTop: -CARD_OVERLAP, paddingHorizontal: SPACING.lg },
});
