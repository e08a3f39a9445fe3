import {
  getDecisionDefinition,
  hasResult,
  listCaseLawyerUids,
  shortenCourtName,
  type Hearing,
} from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AgendaCard } from '../../components/AgendaCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly, useOffice } from '../../hooks/useOffice';
import { useRecord } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import { describeCase, describeResult } from '../../i18n/recordDescriptions';

interface HearingCardProps {
  hearing: Hearing;
  onEnterResult?: (hearing: Hearing) => void;
}

function ResultLine({ hearing }: { hearing: Hearing }): ReactElement {
  const formatter = useFormatter();
  const { decision, nextDate } = hearing;
  const isNextDateMissing =
    decision !== null && getDecisionDefinition(decision).hasNextDate && nextDate === null;
  return (
    <AppText size="xs" weight="semibold" color={isNextDateMissing ? 'warning' : 'success'}>
      {joinValues(
        describeResult(formatter, hearing),
        isNextDateMissing && formatter.t('hearings.noNextDate'),
      )}
    </AppText>
  );
}

function PreparationLine({
  hearing: { rollNumber, requiredAction },
}: {
  hearing: Hearing;
}): ReactElement | null {
  const { t } = useFormatter();
  if (rollNumber === null && requiredAction === '') return null;
  return (
    <AppText size="xs" weight="semibold" color="primary">
      {joinValues(
        rollNumber !== null && t('roll.number', { number: rollNumber }),
        requiredAction && t('hearings.requiredAction', { action: requiredAction }),
      )}
    </AppText>
  );
}

/** A hearing in a day's list. A tap opens its case. */
export const HearingCard = memo(function HearingCard({
  hearing,
  onEnterResult,
}: HearingCardProps): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { members } = useOffice();
  const courtCase = useRecord('cases', hearing.caseId);
  const client = useRecord('clients', courtCase?.clientId);
  if (courtCase === undefined) return null;

  const citation = describeCase(formatter, courtCase);
  return (
    <AgendaCard
      dateTime={hearing.dateTime}
      uid={listCaseLawyerUids(courtCase, members)[0]}
      title={citation}
      subtitle={joinValues(shortenCourtName(courtCase.court), client?.name)}
      badge={<PendingBadge resource="hearings" id={hearing.id} />}
      onPress={() => navigation.navigate('CaseDetail', { caseId: courtCase.id })}
      trailing={
        onEnterResult && !isReadOnly ? (
          <Button
            variant="tinted"
            label={t(hasResult(hearing) ? 'common.edit' : 'hearings.resultButton')}
            accessibilityLabel={t('hearings.resultButtonLabel', { citation })}
            onPress={() => onEnterResult(hearing)}
          />
        ) : (
          <Pill label={t('resourceLabels.hearings')} tone="info" />
        )
      }
    >
      {hasResult(hearing) ? <ResultLine hearing={hearing} /> : <PreparationLine hearing={hearing} />}
    </AgendaCard>
  );
});
