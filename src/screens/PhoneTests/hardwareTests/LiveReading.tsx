import type { PropsWithChildren } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ClampedText } from '../../../components/ClampedText';

interface Props extends PropsWithChildren {
  value: string;
  caption: string;
}

export function LiveReading({ value, caption, children }: Props) {
  return (
    <Card>
      <ClampedText variant="display" align="center">
        {value}
      </ClampedText>
      <AppText variant="detail" color="secondaryText" align="center">
        {caption}
      </AppText>
      {children}
    </Card>
  );
}
