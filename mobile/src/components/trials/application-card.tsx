import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { ProductImage } from '@/components/products/product-image';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import type { TrialApplicationItem } from '@/lib/api/generated/types.gen';

import { ApplicationNotice } from './application-notice';
import { ApplicationStatusBadge } from './application-status-badge';
import { hasWinnerActions, WinnerButtons } from './winner-buttons';

export function ApplicationCard({ application }: { application: TrialApplicationItem }) {
  const navigation = useNavigation();
  const { event, status } = application;
  return (
    <Card testID="application-card">
      <TouchableRow
        onPress={() => navigation.navigate('Trial', { eventId: event.id })}
        style={{ paddingVertical: 0 }}
      >
        <ProductImage product={event.product} size={64} />
        <Column fill gap="xs">
          <ApplicationStatusBadge status={status} />
          <Text variant="row">{event.title}</Text>
        </Column>
        <Icon icon={ChevronRight} color="textTertiary" />
      </TouchableRow>
      {status !== 'notSelected' && <ApplicationNotice event={event} application={application} />}
      {hasWinnerActions(application) && <WinnerButtons event={event} application={application} />}
    </Card>
  );
}
