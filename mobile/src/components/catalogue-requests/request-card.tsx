import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { CatalogueRequestSummary } from '@/lib/api/generated/types.gen';
import { formatFieldNames } from '@/lib/moderator/field-changes';

import { RequestHeading } from './request-heading';
import { REQUEST_TYPE_ICONS } from './request-type-icons';

interface RequestCardProps {
  request: CatalogueRequestSummary;
  badge: ReactNode;
  onPress?: () => void;
  children: ReactNode;
}

export function RequestCard({ request, badge, onPress, children }: RequestCardProps) {
  const { t } = useTranslation('catalogue-requests');
  return (
    <Card testID="request-card" onPress={onPress}>
      <RequestHeading request={request}>{badge}</RequestHeading>
      <ProductRow
        product={request.product}
        trailing={onPress && <Icon icon={ChevronRight} color="textTertiary" />}
      />
      {request.changedFieldNames.length > 0 && (
        <Row gap="sm">
          <Icon icon={REQUEST_TYPE_ICONS[request.type]} size={15} color="textSecondary" />
          <Text variant="hint" color="textSecondary" fill>
            {t('list.changedFields', { fields: formatFieldNames(request.changedFieldNames) })}
          </Text>
        </Row>
      )}
      {children}
    </Card>
  );
}

export function RequestCardSkeleton() {
  return (
    <Card>
      <Skeleton width="45%" height={22} />
      <Row gap="md">
        <Skeleton width={52} height={52} />
        <Skeleton width="60%" />
      </Row>
      <Skeleton height={44} />
    </Card>
  );
}
