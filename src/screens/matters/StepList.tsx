import { createStepMoveEdits, type Step } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { MenuSheet } from '../../components/OptionsMenu';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useSaveEdits } from '../../hooks/useRecords';
import { StepCard } from './StepCard';
import { describeStepDate } from './stepDescriptions';
import { useDragReorder } from './useDragReorder';

interface DragHandleProps {
  title: string;
  index: number;
  lastIndex: number;
  gesture: PanGesture;
  onMove: (targetIndex: number) => void;
}

/** A tap opens a menu with the same moves as a drag, for screen readers and for long lists. */
function DragHandle({ title, index, lastIndex, gesture, onMove }: DragHandleProps): ReactElement {
  const { t } = useFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <IconButton
            icon="reorder-two-outline"
            label={t('matters.reorder', { title })}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </GestureDetector>
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={[
            index > 1 && { icon: 'arrow-up', label: t('matters.moveFirst'), onPress: () => onMove(0) },
            index > 0 && { icon: 'chevron-up', label: t('matters.moveUp'), onPress: () => onMove(index - 1) },
            index < lastIndex && {
              icon: 'chevron-down',
              label: t('matters.moveDown'),
              onPress: () => onMove(index + 1),
            },
            index < lastIndex - 1 && {
              icon: 'arrow-down',
              label: t('matters.moveLast'),
              onPress: () => onMove(lastIndex),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export function StepList({
  steps,
  onEdit,
}: {
  steps: readonly Step[];
  onEdit: (stepId: string) => void;
}): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const saveEdits = useSaveEdits();
  const moveStep = useAction((sourceIndex: number, targetIndex: number) =>
    saveEdits(createStepMoveEdits(steps, sourceIndex, targetIndex)),
  ).start;
  const bindRow = useDragReorder(
    steps.map(({ id }) => id),
    SPACING.md,
    moveStep,
  );
  const canReorder = !isReadOnly && steps.length > 1;

  return (
    <Column gap="md">
      {steps.map((step, index) => {
        const { gesture, onLayout, style } = bindRow(step.id);
        return (
          <Animated.View key={step.id} onLayout={onLayout} style={style}>
            <StepCard
              step={step}
              subtitle={describeStepDate(formatter, step, today)}
              onPress={isReadOnly ? undefined : () => onEdit(step.id)}
              dragHandle={
                canReorder && (
                  <DragHandle
                    title={step.title}
                    index={index}
                    lastIndex={steps.length - 1}
                    gesture={gesture}
                    onMove={(targetIndex) => moveStep(index, targetIndex)}
                  />
                )
              }
            />
          </Animated.View>
        );
      })}
    </Column>
  );
}
