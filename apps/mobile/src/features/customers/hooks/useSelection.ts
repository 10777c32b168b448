import { useCallback, useState } from 'react';

export type Selection = {
  /** Null while nothing is being chosen. */
  ids: ReadonlySet<string> | null;
  choose: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
};

export function useSelection(): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  return { ids, toggle, choose: (chosen) => setIds(new Set(chosen)), end: () => setIds(null) };
}
