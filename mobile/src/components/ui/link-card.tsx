import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card } from './card';
import { Icon } from './icon';
import { Illustration } from './illustration';
import { Column, Row } from './layout';
import { Text } from './text';

interface LinkCardProps {
  illustration: number;
  title: string;
  message: string;
  onPress: () => void;
}

/** A cream card that invites the user to another screen. */
export function LinkCard({ illustration, title, message, onPress }: LinkCardProps) {
  return (
    <Card variant="tint" onPress={onPress}>
      <Row gap="md">
        <Illustration source={illustration} size={32} isPlain />
        <Column fill gap="xxs">
          <Text variant="label">{title}</Text>
          <Text variant="hint" color="textSecondary">
            {message}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="primary" />
      </Row>
    </Card>
  );
}
