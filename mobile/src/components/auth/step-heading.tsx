import type { ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface StepHeadingProps {
  image?: ReactNode;
  title: string;
  message: string;
}

export function StepHeading({ image, title, message }: StepHeadingProps) {
  return (
    <Column gap="lg" paddingVertical="sm">
      {image}
      <Column gap="sm">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Column>
  );
}
