import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import type { PreparedProps } from './Prepared';

/** Laid out ahead as well, which Activity's `display: none` would rule out. */
export function Prepared({ shown, className = '', children }: PreparedProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  const unhurried = useDeferredValue(children, null);
  useEffect(() => {
    // A browser lays out hidden content only when it is measured.
    if (ref.current?.ariaHidden === 'true') ref.current.firstElementChild?.getBoundingClientRect();
  }, [unhurried]);
  return (
    <div ref={ref} className={`box kept ${className}`} aria-hidden={!shown}>
      {shown ? children : unhurried}
    </div>
  );
}
