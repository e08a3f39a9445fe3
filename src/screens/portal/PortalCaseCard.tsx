import { listUpcomingHearings, shortenCourtName, toCairoDate, type PortalCase } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { SpreadRow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { describeCase } from '../../i18n/recordDescriptions';
import { CaseStatusPill } from '../cases/CaseStatusPill';
import { PortalFeeProgress } from './PortalFeeProgress';

export function PortalCaseCard({
  courtCase,
  onPress,
}: {
  courtCase: PortalCase;
  onPress: () => void;
}): ReactElement {
  const formatter = useFormatter();
  const { t, formatRelativeDate } = formatter;
  const today = useToday();
  const result = courtCase.hearings.filter((hearing) => hearing.result !== '').at(-1)?.result;
  const [next] = listUpcomingHearings([courtCase], today);

  return (
    <Card onPress={onPress}>
      <ListRow
        icon="briefcase-outline"
        title={describeCase(formatter, courtCase)}
        subtitle={
          result === undefined
            ? t(`portal.statusMeanings.${courtCase.status}`)
            : t('portal.lastResult', { result })
        }
        trailing={<CaseStatusPill status={courtCase.status} />}
      />
      <Divider />
      <SpreadRow>
        <IconLabel icon="business-outline" label={shortenCourtName(courtCase.court)} />
        <IconLabel
          icon="calendar-outline"
          label={
            next ? formatRelativeDate(toCairoDate(next.hearing.dateTime), today) : t('portal.noNextHearing')
          }
        />
      </SpreadRow>
      {courtCase.fees && <PortalFeeProgress fees={courtCase.fees} />}
    </Card>
  );
}
