import { useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AccountStore } from '../accountStore';
import { useAccount } from './session';

interface Screen {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

const CATCH_UP_MS = 600;

function heardLateWhileHidden(store: AccountStore, screen: Screen): AccountStore {
  return {
    ...store,
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tell = (): void => {
        clearTimeout(timer);
        listener();
      };
      const tellLater = (): void => {
        clearTimeout(timer);
        timer = setTimeout(listener, CATCH_UP_MS);
      };
      const stops = [
        store.subscribe(() => (screen.isFocused() ? tell() : tellLater())),
        screen.addListener('focus', tell),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

type Props = { screen: Screen; children: ReactNode };

/** A screen under another redraws once changes have paused, so a tap pays only for what is seen. */
export function QuietWhileHidden({ screen, children }: Props): ReactElement {
  const account = useAccount();
  const [store] = useState(() => heardLateWhileHidden(account.store, screen));
  return <Provider store={store}>{children}</Provider>;
}
