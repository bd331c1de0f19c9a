import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PetFitNotices } from '@/components/products/pet-fit-notices';
import { ProductImage } from '@/components/products/product-image';
import { Column } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { TrialEventDetail } from '@/lib/api/generated/types.gen';
import { useEligiblePets } from '@/lib/pets/use-eligible-pets';
import { useOpenProduct } from '@/lib/products/use-open-product';

import { ApplicationNotice } from './application-notice';
import { BarNotice } from './bar-notice';
import { EventStatusBadge } from './event-status-badge';
import { DrawRules, TrialConditions } from './trial-rules';
import { TrialStatsCard } from './trial-stats-card';
import { TrialTimeline } from './trial-timeline';

const IMAGE_ASPECT_RATIO = 4 / 3;

export function TrialDetails({ event }: { event: TrialEventDetail }) {
  const { t } = useTranslation('trials');
  const { width } = useWindowDimensions();
  const openProduct = useOpenProduct();
  const { product, application } = event;
  const { pets, defaultPet } = useEligiblePets(product);
  const pet = pets.find(({ id }) => id === application?.petId) ?? defaultPet;
  return (
    <>
      <ProductImage
        product={product}
        size={width / IMAGE_ASPECT_RATIO}
        resolution="large"
        style={styles.image}
      />
      <Column gap="lg" paddingHorizontal="lg">
        <Column gap="sm">
          <EventStatusBadge event={event} />
          <Text role="heading" variant="title">
            {event.title}
          </Text>
          <Column align="flex-start" style={styles.productLink}>
            <TextLink
              label={t('detail.openProduct')}
              trailingIcon={ChevronRight}
              onPress={() => openProduct(product)}
            />
          </Column>
        </Column>
        {application &&
          (event.ineligibilityReason === 'barred' ? (
            <BarNotice remainingEventCount={event.remainingBarredEventCount} />
          ) : (
            <ApplicationNotice event={event} application={application} />
          ))}
        {pet && <PetFitNotices product={product} pet={pet} />}
        <Column gap="xl">
          <TrialStatsCard event={event} />
          <TrialTimeline
            event={{ ...event, reviewDueAt: application?.reviewDueAt ?? event.reviewDueAt }}
          />
          <TrialConditions event={event} />
          <DrawRules />
        </Column>
      </Column>
    </>
  );
}

export function TrialDetailsSkeleton() {
  const { width } = useWindowDimensions();
  return (
    <>
      <Skeleton height={width / IMAGE_ASPECT_RATIO} radius={0} />
      <Column gap="lg" padding="lg">
        <Skeleton width="30%" height={22} />
        <Skeleton width="85%" height={24} />
        <Skeleton height={76} radius={RADIUS.section} />
        <Skeleton height={56} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: 0 },
  // The touch target overflows, so that the link sits close to the title.
  productLink: { marginVertical: -SPACING.md },
});
