import { useState } from 'react';
import { Animated, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { RADIUS, SHADOW } from '../../constants/theme';

/** Less than the touch slop of a scroll view, so that a drag on the handle activates before scrolling. */
const ACTIVATION_DISTANCE = 4;
const DRAGGED_ROW_STYLE = { zIndex: 1, borderRadius: RADIUS.lg, boxShadow: SHADOW.high };

interface DraggableRow {
  /** For the row's handle. */
  gesture: PanGesture;
  onLayout: (event: LayoutChangeEvent) => void;
  style: Animated.WithAnimatedObject<ViewStyle>;
}

/** A row is passed when the drag covers half of its height. `rowHeights` include the gap between rows. */
function findTargetIndex(rowHeights: readonly number[], sourceIndex: number, translationY: number): number {
  const passableHeights =
    translationY < 0 ? rowHeights.slice(0, sourceIndex).reverse() : rowHeights.slice(sourceIndex + 1);
  let remainingDistance = Math.abs(translationY);
  let targetIndex = sourceIndex;
  for (const height of passableHeights) {
    if (remainingDistance <= height / 2) break;
    remainingDistance -= height;
    targetIndex += Math.sign(translationY);
  }
  return targetIndex;
}

/** Reorders a column of rows of any height by dragging. The returned function gives one row's bindings. */
export function useDragReorder(
  rowIds: readonly string[],
  rowGap: number,
  onMove: (sourceIndex: number, targetIndex: number) => void,
): (rowId: string) => DraggableRow {
  const [heightsById] = useState(() => new Map<string, number>());
  const [translateY] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<{ sourceIndex: number; targetIndex: number } | null>(null);
  const listRowHeights = (): number[] => rowIds.map((id) => (heightsById.get(id) ?? 0) + rowGap);

  /** The dragged row follows the touch, and the rows that it has passed shift by its height. */
  function getRowStyle(index: number): DraggableRow['style'] {
    if (drag === null) return {};
    const { sourceIndex, targetIndex } = drag;
    if (index === sourceIndex) return { ...DRAGGED_ROW_STYLE, transform: [{ translateY }] };
    if (index < Math.min(sourceIndex, targetIndex) || index > Math.max(sourceIndex, targetIndex)) return {};
    return {
      transform: [{ translateY: Math.sign(sourceIndex - index) * (listRowHeights()[sourceIndex] ?? 0) }],
    };
  }

  return (rowId) => {
    const sourceIndex = rowIds.indexOf(rowId);
    const gesture = Gesture.Pan()
      .withTestId(rowId)
      .runOnJS(true)
      .minDistance(ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => {
        translateY.setValue(translationY);
        const targetIndex = findTargetIndex(listRowHeights(), sourceIndex, translationY);
        setDrag((previous) =>
          previous?.targetIndex === targetIndex ? previous : { sourceIndex, targetIndex },
        );
      })
      .onEnd(({ translationY }, isSuccessful) => {
        if (isSuccessful) onMove(sourceIndex, findTargetIndex(listRowHeights(), sourceIndex, translationY));
      })
      .onFinalize(() => setDrag(null));
    return {
      gesture,
      onLayout: (event) => heightsById.set(rowId, event.nativeEvent.layout.height),
      style: getRowStyle(sourceIndex),
    };
  };
}
