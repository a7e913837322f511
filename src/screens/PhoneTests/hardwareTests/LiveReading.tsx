import type { PropsWithChildren } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';

interface Props extends PropsWithChildren {
  value: string;
  caption: string;
}

export function LiveReading({ value, caption, children }: Props) {
  return (
    <Card>
      <AppText variant="display" align="center">
        {value}
      </AppText>
      <AppText variant="detail" color="secondaryText" align="center">
        {caption}
      </AppText>
      {children}
    </Card>
  );
}
