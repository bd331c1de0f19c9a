import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function RequestNote({ title, note }: { title: string; note: string | null }) {
  return (
    <Card variant="inset" gap="xs">
      <Text variant="hint" weight="semibold">
        {title}
      </Text>
      {note ? (
        <Text variant="label" weight="regular">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
