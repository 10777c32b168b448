import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { Action } from './Button';
import { TextLink } from './TextLink';

type Props = { title: string; action?: Action; children?: ReactNode };

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" variant="heading" className="shrink">
          {title}
        </AppText>
        {action && (
          <View className="-my-2">
            <TextLink {...action} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
