import type { ReactElement, ReactNode } from 'react';

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="-mx-gutter flex shrink-0 gap-2 overflow-x-auto px-gutter [scrollbar-width:none]">
      {children}
    </div>
  );
}
