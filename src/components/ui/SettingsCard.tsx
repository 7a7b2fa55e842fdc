import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function SettingsCard({ title, caption, children }: Props): ReactNode {
  return (
    <Card>
      <View>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="textSecond">
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
