import { toCairoDate, type Hearing } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { createThemedStyles } from '../../hooks/useTheme';

interface OpenHearingCardProps {
  hearing: Hearing;
  onEdit: () => void;
  onEnterResult: () => void;
}

/** A hearing of the case that has no result yet. */
export function OpenHearingCard({ hearing, onEdit, onEnterResult }: OpenHearingCardProps): ReactElement {
  const { t, formatDateTime } = useFormatter();
  const isReadOnly = useIsReadOnly();
  const today = useToday();
  const date = toCairoDate(hearing.dateTime);

  return (
    <Card style={useStyles().card}>
      <ListRow
        icon="calendar-outline"
        title={formatDateTime(hearing.dateTime, { hasWeekday: true })}
        subtitle={hearing.requiredAction && t('hearings.requiredAction', { action: hearing.requiredAction })}
        onPress={isReadOnly ? undefined : onEdit}
        hasChevron={!isReadOnly && date > today}
        trailing={
          <>
            <PendingBadge resource="hearings" id={hearing.id} />
            {date === today && <Pill tone="info" label={t('common.today')} />}
            {date < today && <Pill tone="error" label={t('hearings.awaitingResult')} />}
          </>
        }
      />
      {!isReadOnly && (
        <Button
          variant={date > today ? 'tinted' : 'filled'}
          label={t('hearings.enterResult')}
          onPress={onEnterResult}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({ card: { borderWidth: 1, borderColor: colors.primaryText } }),
);
