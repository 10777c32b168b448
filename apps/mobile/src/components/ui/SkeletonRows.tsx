import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

type Props = { count?: number };

export function SkeletonRows({ count = 3 }: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3 p-4">
          <View className="h-touch w-touch rounded-full bg-line" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded-full bg-line" />
            <View className="h-3 w-4/5 rounded-full bg-grey-tint" />
          </View>
        </Card>
      ))}
    </View>
  );
}
