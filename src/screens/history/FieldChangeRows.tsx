import type { FieldChange, RecordKey } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Expanded, Row, SpreadRow } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { useFieldDescriptions } from '../../hooks/useFieldDescriptions';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useTheme';
import { getExcerpt } from '../../utils/excerpt';
import { useRestoreValue } from './useRestoreValue';
import type { EarlierValue } from './valueRestoration';

function ValueRow({ value, side }: { value: EarlierValue; side?: 'before' | 'after' }): ReactElement {
  const { t } = useFormatter();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const restoreValue = useRestoreValue(value);
  const { label = '', text = '' } =
    useFieldDescriptions()({ [value.field]: value.values[value.field] })[0] ?? {};
  const excerpt = getExcerpt(text);
  const restoreButton = restoreValue && (
    <Button
      variant="tinted"
      label={t('trash.restore')}
      accessibilityLabel={t('history.restoreValue', { label, value: excerpt })}
      onPress={restoreValue}
    />
  );
  return (
    <>
      <Row gap="sm">
        {side && (
          <AppText size="xs" color="textMuted">
            {t(`history.${side}`)}
          </AppText>
        )}
        <Expanded>
          <AppText
            selectable
            color={side === 'before' ? 'textSecondary' : 'text'}
            weight={side === 'before' ? 'regular' : 'semibold'}
          >
            {isExpanded ? text : excerpt}
          </AppText>
        </Expanded>
        {!isLargeText && restoreButton}
      </Row>
      {!isExpanded && excerpt !== text && (
        <Button variant="text" label={t('history.showFullText')} onPress={() => setIsExpanded(true)} />
      )}
      {isLargeText && restoreButton}
    </>
  );
}

interface FieldChangeRowsProps {
  recordKey: RecordKey;
  label: string;
  change: FieldChange;
}

export function FieldChangeRows({ recordKey, label, change }: FieldChangeRowsProps): ReactElement {
  const { field, values, previousValues, isLost } = change;
  const { t } = useFormatter();
  return (
    <Column gap="sm">
      <SpreadRow>
        <AppText size="xs" weight="semibold" color="primary">
          {label}
        </AppText>
        {isLost && <Pill tone="warning" label={t('history.lost')} />}
      </SpreadRow>
      {previousValues && <ValueRow side="before" value={{ ...recordKey, field, values: previousValues }} />}
      <ValueRow side={previousValues ? 'after' : undefined} value={{ ...recordKey, field, values }} />
    </Column>
  );
}
