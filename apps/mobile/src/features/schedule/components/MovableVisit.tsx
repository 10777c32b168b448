import type { Visit } from '@crm/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { AppText, Box, Icon, Tappable } from '@/components/ui';
import { VisitRow } from '@/features/visits';
import { asCardDrag } from '@/services/cardDrag';
import type { DragHandlers, Point } from '../hooks/useVisitDrag';

type Props = {
  visit: Visit;
  showRep: boolean;
  carried: boolean;
  handlers: DragHandlers;
  onAskDay: (visit: Visit) => void;
};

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

/** A planned visit. Its card and its grip both drag; the button does the same without a drag. */
export function MovableVisit({ visit, showRep, carried, handlers, onAskDay }: Props): ReactElement {
  const [byGrip, byCard] = useMemo(
    () => [
      carry(visit, handlers).minDistance(2).withTestId(`grip-${visit.id}`),
      asCardDrag(carry(visit, handlers)),
    ],
    [visit, handlers],
  );
  return (
    <Box className="-mr-3 flex-row items-center" style={{ opacity: carried ? 0.4 : 1 }}>
      <GestureDetector gesture={byCard} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          <VisitRow visit={visit} showRep={showRep} />
        </View>
      </GestureDetector>
      <Box>
        <GestureDetector gesture={byGrip}>
          <View
            testID={`grip-${visit.id}`}
            collapsable={false}
            className="h-touch items-center justify-center web:cursor-grab"
          >
            <Icon name="reorder-three-outline" size={26} />
          </View>
        </GestureDetector>
        <Tappable
          role="button"
          aria-label={`Move to… (${visit.customerName})`}
          onPress={() => onAskDay(visit)}
          className="min-h-touch justify-center px-1 active:opacity-50"
        >
          <AppText variant="caption" tone="brand" maxFontSizeMultiplier={1.3}>
            Move to…
          </AppText>
        </Tappable>
      </Box>
    </Box>
  );
}
