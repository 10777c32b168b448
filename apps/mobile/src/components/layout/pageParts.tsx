import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export type ScrollerProps = {
  children: ReactNode;
  /** Kept clear between the keyboard and the field being typed in. */
  roomBelowField: number;
  /** Scrolls back to the top when this turns true. */
  rewound?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
};

export function PageScroller({
  children,
  roomBelowField,
  rewound,
  onRefresh,
  refreshing = false,
}: ScrollerProps): ReactElement {
  const ref = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (rewound) requestAnimationFrame(() => ref.current?.scrollTo({ y: 0, animated: false }));
  }, [rewound]);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={roomBelowField}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export type AboveKeyboardProps = {
  children: ReactNode;
  /** How much of its foot the keyboard may cover. */
  overlap: number;
  onHeight: (height: number) => void;
};

export function AboveKeyboard({ children, overlap, onHeight }: AboveKeyboardProps): ReactNode {
  return (
    <KeyboardStickyView
      offset={{ opened: overlap }}
      onLayout={(event) => onHeight(event.nativeEvent.layout.height - overlap)}
    >
      {children}
    </KeyboardStickyView>
  );
}
