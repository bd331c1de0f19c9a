import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { TrialApplicationDetail } from '@/lib/api/generated/types.gen';
import { runWriteAction } from '@/lib/auth/write-action';

import type { ApplicationProps } from './application-notice';

export function isReviewOwed({ reviewDueAt, reviewedAt }: TrialApplicationDetail): boolean {
  return reviewDueAt !== null && reviewedAt === null;
}

/** The next steps of a winner who owes a review. */
export function WinnerButtons({ event, application }: ApplicationProps) {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const canEditAddress = application.status === 'selected';
  const isAddressMissing = canEditAddress && application.deliveryAddress === null;
  return (
    <Row gap="sm" align="stretch">
      {canEditAddress && (
        <Button
          fill
          variant={isAddressMissing ? 'primary' : 'secondary'}
          label={t(isAddressMissing ? 'application.addAddress' : 'application.editAddress')}
          onPress={() =>
            runWriteAction(() => navigation.navigate('DeliveryAddressForm', { eventId: event.id }))
          }
        />
      )}
      <Button
        fill
        variant={isAddressMissing ? 'secondary' : 'primary'}
        label={t('application.writeReview')}
        onPress={() =>
          runWriteAction(() => navigation.navigate('ReviewForm', { productId: event.productId }))
        }
      />
    </Row>
  );
}
