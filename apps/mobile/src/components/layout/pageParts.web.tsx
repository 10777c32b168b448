// A browser shrinks the page for its keyboard, so nothing needs measuring or moving.
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { AboveKeyboardProps, ScrollerProps } from './pageParts';

export function PageScroller({ children, rewound }: ScrollerProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (rewound) requestAnimationFrame(() => ref.current?.scrollTo(0, 0));
  }, [rewound]);
  return (
    <div
      ref={ref}
      className="box absolute inset-0 overflow-y-auto overflow-x-hidden bg-page [contain:strict]"
    >
      {children}
    </div>
  );
}

export function AboveKeyboard({ children }: AboveKeyboardProps): ReactNode {
  return children;
}
