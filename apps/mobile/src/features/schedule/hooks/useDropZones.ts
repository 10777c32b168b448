import type { Day, Visit } from '@crm/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from './useVisitDrag';
import type { WeekDay } from './useWeek';

/** A line of the week's list: a day's heading, or one of its visits. */
export type WeekRow = WeekDay | Visit;

type Area = Point & { width: number; height: number };

const holds = (box: Area, { x, y }: Point): boolean =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

export type DropZones = {
  strip: RefObject<View | null>;
  frame: RefObject<View | null>;
  list: RefObject<FlashListRef<WeekRow> | null>;
  /** The day under a point, in the strip or in the list. */
  dayAt: (at: Point) => Day | null;
};

export function useDropZones(days: readonly WeekDay[], rows: readonly WeekRow[]): DropZones {
  const strip = useRef<View>(null);
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<WeekRow>>(null);

  const dayAt = useCallback(
    (at: Point): Day | null => {
      const stripBox = strip.current?.getBoundingClientRect();
      if (stripBox && holds(stripBox, at)) {
        return days[Math.floor(((at.x - stripBox.x) / stripBox.width) * days.length)]?.day ?? null;
      }
      const frameBox = frame.current?.getBoundingClientRect();
      const shown = list.current;
      if (!shown || !frameBox || !holds(frameBox, at)) return null;
      const y =
        at.y - frameBox.y + shown.getAbsoluteLastScrollOffset() - shown.getFirstItemOffset();
      const topOf = (day: WeekDay): number => shown.getLayout(rows.indexOf(day))?.y ?? Infinity;
      return days.filter((day) => topOf(day) <= y).pop()?.day ?? null;
    },
    [days, rows],
  );

  return { strip, frame, list, dayAt };
}
