import type { Day, Visit } from '@crm/domain';
import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { MoveVisit } from './useMoveVisit';

/** On the screen, as a gesture reports it. */
export type Point = { x: number; y: number };

export type DragHandlers = {
  follow: (visit: Visit, at: Point) => void;
  /** With no point, the drag was interrupted. */
  drop: (visit: Visit, at: Point | null) => void;
};

export type VisitDrag = {
  carried: Visit | null;
  /** The day that a drop would move it to. */
  over: Day | null;
  finger: SharedValue<Point>;
  handlers: DragHandlers;
};

export function useVisitDrag(dayAt: (at: Point) => Day | null, move: MoveVisit): VisitDrag {
  const [carried, setCarried] = useState<Visit | null>(null);
  const [over, setOver] = useState<Day | null>(null);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const handlers = useMemo<DragHandlers>(
    () => ({
      follow(visit, at) {
        finger.set(at);
        setCarried(visit);
        setOver(dayAt(at));
      },
      drop(visit, at) {
        const day = at && dayAt(at);
        setCarried(null);
        setOver(null);
        if (day) move(visit, day);
      },
    }),
    [dayAt, finger, move],
  );
  return { carried, over, finger, handlers };
}
