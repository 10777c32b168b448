import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { BoxProps, TappableProps, TextRunProps } from './types';

/**
 * Layout alone: what is measured or takes a gesture is a `View`. For a browser's sake, one that
 * holds or covers an `absolute` element must say `relative`.
 */
export function Box(props: BoxProps): ReactElement {
  return <View {...props} />;
}

export function Tappable({ onPress, ...rest }: TappableProps): ReactElement {
  return <Pressable {...rest} onPress={() => onPress()} />;
}

export function TextRun(props: TextRunProps): ReactElement {
  return <Text {...props} />;
}
