import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';

import { Column } from './layout';
import { Text } from './text';

interface RowLabelProps {
  label: string;
  description?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** The label and optional second line that fill the middle of a row. */
export function RowLabel({ label, description, variant, color }: RowLabelProps) {
  return (
    <Column fill gap="xxs">
      <Text variant={variant} color={color}>
        {label}
      </Text>
      {description ? (
        <Text variant="hint" color="textTertiary">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
