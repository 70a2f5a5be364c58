import * as Haptics from 'expo-haptics';
import { useMemo, useState, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListProps,
} from 'react-native-reorderable-list';

import { LIST_PROPS } from './list-props';
import { Touchable, type TouchableProps } from './touchable';

const LONG_PRESS_MS = 280;
/** Activating the pan gesture cancels the press, so it has to come after the long press. */
const PAN_ACTIVATION_MS = LONG_PRESS_MS + 40;
const LIFTED_CELL_STYLE = { opacity: 0.92, transform: [{ scale: 1.02 }] };
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DraggableListProps<TRow> extends Omit<
  ReorderableListProps<TRow>,
  'onReorder' | 'keyExtractor'
> {
  keyExtractor(row: TRow): string;
  onMove(key: string, offset: number): void;
}

export function DraggableList<TRow>({ onMove, ...listProps }: DraggableListProps<TRow>): ReactNode {
  // Without the delay, the gesture would compete with scrolling and with swiping back.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_MS), []);
  // The library resets a dropped row on the next render, which a drop that moves nothing lacks.
  const [dropCount, setDropCount] = useState(0);
  return (
    <ReorderableList
      extraData={dropCount}
      {...LIST_PROPS}
      panGesture={panGesture}
      animationDuration={150}
      cellAnimations={LIFTED_CELL_STYLE}
      onReorder={({ from, to }) => {
        setDropCount(dropCount + 1);
        const row = listProps.data[from];
        if (row) onMove(listProps.keyExtractor(row), to - from);
      }}
      {...listProps}
    />
  );
}

interface DraggableTouchableProps extends TouchableProps {
  /** Undefined while the row cannot be moved. */
  onMove: ((offset: number) => void) | undefined;
}

/** Starts a drag on long press, and offers screen readers the same as actions. */
export function DraggableTouchable({
  onMove,
  ...touchableProps
}: DraggableTouchableProps): ReactNode {
  const startDrag = useReorderableDrag();
  if (!onMove) return <Touchable {...touchableProps} />;
  return (
    <Touchable
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => {
        void Haptics.impactAsync();
        startDrag();
      }}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      {...touchableProps}
    />
  );
}
