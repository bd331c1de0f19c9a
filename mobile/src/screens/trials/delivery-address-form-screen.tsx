import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { DeliveryAddressForm } from '@/components/trials/delivery-address-form';
import { EmptyState } from '@/components/ui/empty-state';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useTrialEvent } from '@/lib/trials/trial-queries';

export function DeliveryAddressFormScreen({
  route,
  navigation,
}: ScreenProps<'DeliveryAddressForm'>) {
  const { t } = useTranslation('trials');
  const eventQuery = useTrialEvent(route.params.eventId);
  return (
    <Screen header={<StackHeader leading="close" title={t('address.title')} />}>
      <MemberGate>
        <QueryContent query={eventQuery} skeleton={<FormSkeleton />}>
          {(event) =>
            event.application?.acceptsDeliveryAddress ? (
              <DeliveryAddressForm
                event={event}
                application={event.application}
                onSaved={navigation.goBack}
              />
            ) : (
              <EmptyState
                icon={MapPin}
                title={t('address.unavailableTitle')}
                message={t('address.unavailableMessage')}
              />
            )
          }
        </QueryContent>
      </MemberGate>
    </Screen>
  );
}
