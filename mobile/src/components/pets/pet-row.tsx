import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import type { PetDetail } from '@/lib/api/generated/types.gen';
import { formatAvoidedAllergens, formatPetSummary } from '@/lib/pets/pet-labels';
import { useWeightUnit } from '@/lib/pets/weight';

import { PetAvatar } from './pet-avatar';

export function PetRow({ pet, onPress }: { pet: PetDetail; onPress: () => void }) {
  const weightUnit = useWeightUnit();
  const avoidedAllergens = formatAvoidedAllergens(pet);
  return (
    <TouchableRow onPress={onPress}>
      <PetAvatar pet={pet} size={48} />
      <Column fill gap="xxs">
        <Row wrap gap="sm">
          <Text variant="row">{pet.name}</Text>
          {avoidedAllergens ? <Badge tone="primary" label={avoidedAllergens} /> : null}
        </Row>
        <Text variant="hint" color="textTertiary">
          {formatPetSummary(pet, weightUnit)}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="textTertiary" />
    </TouchableRow>
  );
}
