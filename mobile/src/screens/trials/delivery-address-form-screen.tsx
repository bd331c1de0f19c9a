import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { DeliveryAddressForm } from '@/components/trials/delivery-address-form';
import { EmptyState } from '@/components/ui/empty-state';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import type { TrialEventDetail } from '@/lib/api/generated/types.gen';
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
          {(event) => <AddressEditor event={event} onSaved={navigation.goBack} />}
        </QueryContent>
      </MemberGate>
    </Screen>
  );
}

function AddressEditor({ event, onSaved }: { event: TrialEventDetail; onSaved: () => void }) {
  const { t } = useTranslation('trials');
  const { application } = event;
  // The form stays mounted when the due date passes, so that a refetch does not erase typing.
  const [wasEditable] = useState(application?.acceptsDeliveryAddress);
  return application && (application.acceptsDeliveryAddress || wasEditable) ? (
    <DeliveryAddressForm event={event} application={application} onSaved={onSaved} />
  ) : (
    <EmptyState
      icon={MapPin}
      title={t('address.unavailableTitle')}
      message={t('address.unavailableMessage')}
    />
  );
}
