import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import type { CatalogueRequestSummary } from '@/lib/api/generated/types.gen';
import { useOwnCatalogueRequests } from '@/lib/catalogue-requests/request-queries';

import { RequestCard, RequestCardSkeleton } from './request-card';
import { RequestNote } from './request-note';
import { REQUEST_TYPE_ICONS } from './request-type-icons';

const STATUS_APPEARANCE = {
  pending: { tone: 'info', icon: Clock },
  approved: { tone: 'success', icon: Check },
  rejected: { tone: 'neutral', icon: X },
} as const;

export function OwnRequestList() {
  const { t } = useTranslation('catalogue-requests');
  return (
    <QueryList
      variant="cards"
      hasFloatingButton
      query={useOwnCatalogueRequests()}
      renderItem={renderOwnRequest}
      skeleton={<RequestCardSkeleton />}
      emptyState={
        <EmptyState
          icon={REQUEST_TYPE_ICONS.newProduct}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      }
    />
  );
}

function renderOwnRequest({ item }: { item: CatalogueRequestSummary }) {
  return <OwnRequestCard request={item} />;
}

function OwnRequestCard({ request }: { request: CatalogueRequestSummary }) {
  const { t } = useTranslation('catalogue-requests');
  const navigation = useNavigation();
  const { status, staffNote } = request;
  const productId = request.product.id;
  return (
    <RequestCard
      request={request}
      badge={<Badge {...STATUS_APPEARANCE[status]} label={t(`statuses.${status}`)} />}
      onPress={productId ? () => navigation.navigate('Product', { productId }) : undefined}
    >
      {staffNote ? <RequestNote title={t('list.staffNote')} note={staffNote} /> : null}
    </RequestCard>
  );
}
