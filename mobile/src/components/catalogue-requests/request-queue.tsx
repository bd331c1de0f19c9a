import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import type { CatalogueRequestSummary } from '@/lib/api/generated/types.gen';
import { useCatalogueRequestQueue } from '@/lib/catalogue-requests/request-queries';
import { getDisplayName } from '@/lib/text/get-display-name';

import { RequestCard, RequestCardSkeleton } from './request-card';
import { RequestNote } from './request-note';

export function RequestQueue() {
  const { t } = useTranslation('catalogue-requests');
  return (
    <QueryList
      variant="cards"
      query={useCatalogueRequestQueue()}
      renderItem={renderQueuedRequest}
      skeleton={<RequestCardSkeleton />}
      emptyState={
        <EmptyState
          icon={PackageCheck}
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      }
    />
  );
}

function renderQueuedRequest({ item }: { item: CatalogueRequestSummary }) {
  return <QueuedRequestCard request={item} />;
}

function QueuedRequestCard({ request }: { request: CatalogueRequestSummary }) {
  const { t } = useTranslation('catalogue-requests');
  const navigation = useNavigation();
  const photoCount = request.photoUrls.length;
  return (
    <RequestCard
      request={request}
      badge={
        photoCount > 0 && (
          <Badge icon={Camera} label={t('list.photoCount', { count: photoCount })} />
        )
      }
      onPress={() => navigation.navigate('ModeratorRequest', { requestId: request.id })}
    >
      <RequestNote
        title={t('queue.sender', { name: getDisplayName(request.user) })}
        note={request.memberNote}
      />
    </RequestCard>
  );
}
