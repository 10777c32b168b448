import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** A mistyped or outdated link leads to Today. */
export function UnknownAddress(): ReactElement {
  return <Redirect href="/" />;
}
