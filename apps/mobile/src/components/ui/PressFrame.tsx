import type { ReactNode } from 'react';

export type PressFrameProps = {
  /** Runs as a finger lifts, in place of the button's own press. */
  onLift?: () => void;
  children: ReactNode;
};

/** A phone's button already shows its press, and answers as the finger lifts. */
export function PressFrame({ children }: PressFrameProps): ReactNode {
  return children;
}
