import * as Haptics from 'expo-haptics';
import { useMemo, useState, type ReactNode, type Ref } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListProps,
} from 'react-native-reorderable-list';

import { LIST_PROPS } from './list-props';
import { Touchable, type TouchableProps } from './touchable';

const LONG_PRESS_MS = 280;
/** The pan gesture cancels the press when it activates, so this is longer than `LONG_PRESS_MS`. */
const PAN_ACTIVATION_MS = LONG_PRESS_MS + 40;
const DRAGGED_CELL_STYLE = { opacity: 0.92, transform: [{ scale: 1.02 }] };
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DraggableListProps<TRow> extends Omit<
  ReorderableListProps<TRow>,
  'onReorder' | 'keyExtractor'
> {
  ref?: Ref<FlatList<TRow>>;
  keyExtractor(row: TRow): string;
  onMove(key: string, offset: number): void;
}

export function DraggableList<TRow>({ onMove, ...listProps }: DraggableListProps<TRow>): ReactNode {
  // Without `activateAfterLongPress`, the gesture would compete with scrolling and with swiping
  // back.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_MS), []);
  // `dropCount` forces a re-render when `from === to`, because the library resets the dragged cell
  // only on render.
  const [dropCount, setDropCount] = useState(0);
  return (
    <ReorderableList
      extraData={dropCount}
      {...LIST_PROPS}
      panGesture={panGesture}
      animationDuration={150}
      cellAnimations={DRAGGED_CELL_STYLE}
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
  /** This is undefined while the row cannot be moved. */
  onMove: ((offset: number) => void) | undefined;
}

/** Calls `startDrag` on a long press, and exposes `MOVE_ACTIONS` to screen readers. */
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
