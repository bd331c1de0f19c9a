import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { TextLink } from '@/components/ui/text-link';
import type { PetDetail } from '@/lib/api/generated/types.gen';
import { runWriteAction } from '@/lib/auth/write-action';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { useDeletePet } from '@/lib/pets/pet-mutations';

export function DeletePetButton({ pet, onDeleted }: { pet: PetDetail; onDeleted: () => void }) {
  const { t } = useTranslation('pets');
  const deletePet = useDeletePet();
  const { name } = pet;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('remove.title', { name }),
      message: t('remove.message', { name }),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletePet.mutate(pet.id, { onSuccess: onDeleted });
  }

  return (
    <Row justify="center">
      <TextLink
        icon={Trash}
        color="danger"
        label={t('remove.label', { name })}
        isDisabled={deletePet.isPending}
        onPress={() => runWriteAction(confirmDeletion)}
      />
    </Row>
  );
}
