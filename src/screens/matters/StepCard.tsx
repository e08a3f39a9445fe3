import { countOverdueDays, type Step } from '@dosseh/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Expanded } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useSaveEdits } from '../../hooks/useRecords';
import { showToast } from '../../utils/toast';

function StepCheckbox({ step: { id, title, done } }: { step: Step }): ReactElement {
  const { t } = useFormatter();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const reopening = useAction(() =>
    saveEdits([{ resource: 'steps', id, fields: { done: false, doneDate: null } }]),
  );
  const completion = useAction(async () => {
    await saveEdits([{ resource: 'steps', id, fields: { done: true, doneDate: today } }]);
    showToast(t('matters.stepCompleted'), { label: t('common.undo'), onPress: reopening.start });
  });
  return (
    <Touchable
      role="checkbox"
      aria-label={t('matters.markDone', { title })}
      aria-checked={done}
      disabled={useIsReadOnly()}
      onPress={done ? reopening.start : completion.start}
      style={styles.checkbox}
    >
      <Icon
        name={done ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={done ? 'success' : 'textMuted'}
      />
    </Touchable>
  );
}

interface StepCardProps {
  step: Step;
  subtitle: string;
  onPress: (() => void) | undefined;
  dragHandle?: ReactNode;
}

export function StepCard({ step, subtitle, onPress, dragHandle }: StepCardProps): ReactElement {
  const { t } = useFormatter();
  const overdueDayCount = countOverdueDays(step, useToday());
  return (
    <Card style={[styles.card, !dragHandle && styles.withoutHandle]}>
      <StepCheckbox step={step} />
      <Expanded>
        <ListRow
          title={step.title}
          subtitle={subtitle}
          trailing={
            <>
              <PendingBadge resource="steps" id={step.id} />
              {overdueDayCount > 0 && (
                <Pill tone="error" label={t('matters.overdueDays', { count: overdueDayCount })} />
              )}
            </>
          }
          hasChevron={false}
          onPress={onPress}
        />
      </Expanded>
      {dragHandle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  withoutHandle: { paddingEnd: SPACING.lg },
  checkbox: { alignItems: 'center' },
});
