import { DAY_MS, toCairoDate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Column, Row, SpreadRow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RESOURCE_ICONS } from '../../components/resourceIcons';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { useRecordSummaries } from '../../hooks/useRecordSummaries';
import { joinValues } from '../../i18n/formatter';
import type { TrashItem } from '../../stores/selectors/trashSelectors';
import { RestoreRecordButton } from './RestoreRecordButton';

const WARNING_DAY_COUNT = 7;

export function TrashCard({ item: { key, deletedAt, expiresAt } }: { item: TrashItem }): ReactElement {
  const { t, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { title, location } = useRecordSummaries()(key);
  const remainingDayCount = Math.max(1, Math.ceil((expiresAt - useOfficeStores().clock.getTime()) / DAY_MS));
  return (
    <Card>
      <ListRow
        icon={RESOURCE_ICONS[key.resource]}
        title={title}
        subtitle={joinValues(t(`resourceLabels.${key.resource}`), location)}
      />
      <Divider />
      <SpreadRow>
        <Column gap="xs">
          <Row>
            <Pill
              tone={remainingDayCount <= WARNING_DAY_COUNT ? 'error' : 'info'}
              label={t('trash.remainingDays', { count: remainingDayCount })}
            />
          </Row>
          <AppText size="xs" color="textSecondary">
            {t('trash.deletedOn', { date: formatRelativeDate(toCairoDate(deletedAt), today) })}
          </AppText>
        </Column>
        <RestoreRecordButton {...key} />
      </SpreadRow>
    </Card>
  );
}
