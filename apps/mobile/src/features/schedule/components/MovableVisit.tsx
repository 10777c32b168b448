import type { Visit } from '@crm/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon, IconButton } from '@/components/ui';
import { VisitRow } from '@/features/visits';
import type { DragHandlers, Point } from '../hooks/useVisitDrag';

type Props = {
  visit: Visit;
  showRep: boolean;
  carried: boolean;
  handlers: DragHandlers;
  onAskDay: (visit: Visit) => void;
};

const HOLD_MS = 350;

const pointOf = (event: { absoluteX: number; absoluteY: number }): Point => ({
  x: event.absoluteX,
  y: event.absoluteY,
});

function carry(visit: Visit, { follow, drop }: DragHandlers): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .onStart((event) => follow(visit, pointOf(event)))
    .onUpdate((event) => follow(visit, pointOf(event)))
    .onEnd((event, released) => drop(visit, released ? pointOf(event) : null));
}

/** A planned visit. Its grip drags at once and its card after a hold; the button does the same without a drag. */
export function MovableVisit({ visit, showRep, carried, handlers, onAskDay }: Props): ReactElement {
  const [byGrip, byCard] = useMemo(
    () => [
      carry(visit, handlers).minDistance(2).withTestId(`grip-${visit.id}`),
      carry(visit, handlers).activateAfterLongPress(HOLD_MS),
    ],
    [visit, handlers],
  );
  return (
    <View className="-mr-3 flex-row items-center" style={{ opacity: carried ? 0.4 : 1 }}>
      <GestureDetector gesture={byCard} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          <VisitRow visit={visit} showRep={showRep} />
        </View>
      </GestureDetector>
      <View>
        <GestureDetector gesture={byGrip}>
          <View
            testID={`grip-${visit.id}`}
            collapsable={false}
            className="h-touch w-touch items-center justify-center web:cursor-grab"
          >
            <Icon name="reorder-three-outline" size={26} />
          </View>
        </GestureDetector>
        <IconButton
          icon="calendar-outline"
          tone="brand"
          label={`Move to… (${visit.customerName})`}
          onPress={() => onAskDay(visit)}
        />
      </View>
    </View>
  );
}
