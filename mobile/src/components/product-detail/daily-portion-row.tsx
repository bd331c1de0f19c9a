import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PawPrint from 'lucide-react-native/icons/paw-print';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { PetAvatar } from '@/components/pets/pet-avatar';
import { Icon } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Row } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { RowLabel } from '@/components/ui/row-label';
import { Skeleton } from '@/components/ui/skeleton';
import { TouchableRow } from '@/components/ui/touchable-row';
import type { DailyPortion, PetDetail } from '@/lib/api/generated/types.gen';
import { useOpenPetForm } from '@/lib/pets/use-open-pet-form';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { useDailyPortion } from '@/lib/products/use-daily-portion';
import { hasFailedToLoad } from '@/lib/query/query-state';
import { formatNumber } from '@/lib/text/format-number';

/** The selected pet's daily portion, the reason that there is none, or the step to get one. */
export function DailyPortionRow({ productId }: { productId: string }) {
  const pet = useSelectedPet();
  return pet ? <PetPortion productId={productId} pet={pet} /> : <PetDetailsPrompt />;
}

function PetPortion({ productId, pet }: { productId: string; pet: PetDetail }) {
  const { t } = useTranslation('products');
  const portionQuery = useDailyPortion(productId, pet);
  // One row, because the reviews below usually fail with it and show the error state.
  if (hasFailedToLoad(portionQuery)) {
    return (
      <TouchableRow onPress={() => portionQuery.refetch()} style={{ paddingVertical: 0 }}>
        <PetAvatar pet={pet} size={40} />
        <RowLabel variant="label" label={t('portion.notLoaded', { petName: pet.name })} />
        <Icon icon={RotateCw} size={18} color="textTertiary" />
      </TouchableRow>
    );
  }
  return (
    <QueryContent query={portionQuery} skeleton={<Skeleton height={40} />}>
      {(portion) => <PortionSummary portion={portion} pet={pet} />}
    </QueryContent>
  );
}

function PortionSummary({ portion, pet }: { portion: DailyPortion; pet: PetDetail }) {
  const { t } = useTranslation('products');
  const { reason, gramsPerDay, kcalPerDay } = portion;
  if (reason === 'missingWeight') return <PetDetailsPrompt pet={pet} />;
  return (
    <Row gap="md">
      <PetAvatar pet={pet} size={40} />
      {reason ? (
        <RowLabel
          variant="label"
          label={t('portion.none', { petName: pet.name })}
          description={t(`portion.reasons.${reason}`)}
        />
      ) : (
        <RowLabel
          variant="label"
          label={t('portion.title', { grams: formatNumber(gramsPerDay ?? 0), petName: pet.name })}
          description={t('portion.basis', { kcal: formatNumber(kcalPerDay ?? 0) })}
        />
      )}
    </Row>
  );
}

function PetDetailsPrompt({ pet }: { pet?: PetDetail }) {
  const { t } = useTranslation('products');
  const openPetForm = useOpenPetForm({ petId: pet?.id });

  return (
    <TouchableRow onPress={openPetForm} style={{ paddingVertical: 0 }}>
      <IconCircle icon={PawPrint} />
      <RowLabel
        variant="label"
        label={t('portion.prompt')}
        description={pet ? t('portion.addWeight', { petName: pet.name }) : t('portion.addPet')}
      />
      <Icon icon={ChevronRight} color="textTertiary" />
    </TouchableRow>
  );
}
