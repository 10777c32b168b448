import type { Day, Visit } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText, Box } from '@/components/ui';
import { formatDay } from '@/services/format';
import { shadows } from '@/theme';
import type { Point } from '../hooks/useVisitDrag';

type Props = { visit: Visit; over: Day | null; finger: SharedValue<Point> };

const WIDTH = 180;
/** Clear of the finger, and of the day that it points at. */
const BELOW_FINGER = 32;

/** Follows the finger over the whole screen, where a row of the list would be cut off. */
export function CarriedVisit({ visit, over, finger }: Props): ReactElement {
  const [room, setRoom] = useState(Infinity);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(0, Math.min(finger.get().x - WIDTH / 2, room - WIDTH)) },
      { translateY: finger.get().y + BELOW_FINGER },
    ],
  }));
  return (
    <View
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
    >
      <Animated.View style={[{ width: WIDTH }, position]}>
        <Box className="rounded-control bg-ink px-3 py-2" style={shadows.floating}>
          <AppText variant="label" tone="white" numberOfLines={1}>
            {visit.customerName}
          </AppText>
          <AppText variant="detail" tone="white">
            {over ? `To ${formatDay(over)}` : 'Drop on a day'}
          </AppText>
        </Box>
      </Animated.View>
    </View>
  );
}
