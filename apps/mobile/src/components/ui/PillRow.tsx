import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Box } from './elements/elements';

/** One row that scrolls to the screen's edges. */
export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </Box>
  );
}
