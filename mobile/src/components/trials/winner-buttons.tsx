import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { TrialApplicationDetail } from '@/lib/api/generated/types.gen';
import { runWriteAction } from '@/lib/auth/write-action';

import type { ApplicationProps } from './application-notice';

function isReviewOwed({ reviewDueAt, reviewedAt }: TrialApplicationDetail): boolean {
  return reviewDueAt !== null && reviewedAt === null;
}

export function hasWinnerActions(application: TrialApplicationDetail): boolean {
  return application.acceptsDeliveryAddress || isReviewOwed(application);
}

export function WinnerButtons({ event, application }: ApplicationProps) {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const { acceptsDeliveryAddress, deliveryAddress } = application;
  const isAddressMissing = acceptsDeliveryAddress && deliveryAddress === null;
  return (
    <Row gap="sm" align="stretch">
      {acceptsDeliveryAddress && (
        <Button
          fill
          variant={isAddressMissing ? 'primary' : 'secondary'}
          label={t(isAddressMissing ? 'application.addAddress' : 'application.editAddress')}
          onPress={() =>
            runWriteAction(() => navigation.navigate('DeliveryAddressForm', { eventId: event.id }))
          }
        />
      )}
      {isReviewOwed(application) && (
        <Button
          fill
          variant={isAddressMissing ? 'secondary' : 'primary'}
          label={t('application.writeReview')}
          onPress={() =>
            runWriteAction(() => navigation.navigate('ReviewForm', { productId: event.productId }))
          }
        />
      )}
    </Row>
  );
}
