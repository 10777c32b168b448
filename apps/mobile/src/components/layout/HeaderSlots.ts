import { createContext, type ReactNode } from 'react';

export type HeaderSlotValues = { right?: ReactNode; openMenu?: () => void };

/** What every page's header shows, supplied once by the signed-in layout. */
export const HeaderSlots = createContext<HeaderSlotValues>({});
