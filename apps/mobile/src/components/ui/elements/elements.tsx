import type { ReactElement } from 'react';
import { Pressable, Text, View, type GestureResponderEvent } from 'react-native';
import { isSecondTap } from './doubleTap';
import type { BoxProps, TappableProps, TextRunProps } from './types';

/**
 * Layout alone: what is measured or takes a gesture is a `View`. For a browser's sake, one that
 * holds or covers an `absolute` element must say `relative`.
 */
export function Box(props: BoxProps): ReactElement {
  return <View {...props} />;
}

/** A press handler that passes over the second of a double tap. */
export function oncePerTap(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    if (!isSecondTap(event?.nativeEvent)) onPress();
  };
}

export function Tappable({ onPress, repeats, ...rest }: TappableProps): ReactElement {
  return <Pressable {...rest} onPress={repeats ? () => onPress() : oncePerTap(onPress)} />;
}

export function TextRun(props: TextRunProps): ReactElement {
  return <Text {...props} />;
}
