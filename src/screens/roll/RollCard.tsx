import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Column, SpreadRow } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { useFormatter } from '../../hooks/useFormatter';
import type { RollColumn, RollRow } from './rollRows';

const DETAIL_COLUMNS: RollColumn[] = ['client', 'opponents', 'previousHearing', 'requiredAction', 'result'];

/** The row's fields are separate props, because the screen rebuilds every row object after a change. */
type RollCardProps = Omit<RollRow, 'cells'> &
  RollRow['cells'] & { onOpen: (hearingId: string, caseId: string) => void };

export const RollCard = memo(function RollCard({
  id,
  caseId,
  heading,
  powers,
  onOpen,
  ...cells
}: RollCardProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Column gap="sm">
      {heading !== null && (
        <AppText role="heading" size="md" weight="bold">
          {heading}
        </AppText>
      )}
      <Card onPress={() => onOpen(id, caseId)}>
        <SpreadRow>
          <AppText weight="bold">{cells.citation}</AppText>
          {cells.rollNumber === '' ? (
            <Pill tone="neutral" label={t('roll.noNumber')} />
          ) : (
            <Pill tone="info" label={t('roll.number', { number: cells.rollNumber })} />
          )}
        </SpreadRow>
        <View>
          {DETAIL_COLUMNS.filter((column) => cells[column] !== '').map((column) => (
            <AppText
              key={column}
              size="xs"
              {...(column === 'requiredAction' ? { weight: 'bold' } : { color: 'textSecondary' })}
            >
              {t('roll.labeledValue', { label: t(`roll.columns.${column}`), value: cells[column] })}
            </AppText>
          ))}
        </View>
        {powers !== '' && <IconLabel icon="ribbon-outline" label={powers} />}
      </Card>
    </Column>
  );
});
