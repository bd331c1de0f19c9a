import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { CatalogueRequestSummary } from '@/lib/api/generated/types.gen';
import { formatRelativeTime } from '@/lib/text/format-date';

interface RequestHeadingProps {
  request: CatalogueRequestSummary;
  /** Further badges. */
  children?: ReactNode;
}

export function RequestHeading({ request, children }: RequestHeadingProps) {
  const { t } = useTranslation('catalogue-requests');
  return (
    <Row gap="sm">
      <Row fill wrap gap="xs">
        <Badge tone="primary" label={t(`types.${request.type}.label`)} />
        {children}
      </Row>
      <Text variant="caption" color="textTertiary">
        {formatRelativeTime(request.createdAt)}
      </Text>
    </Row>
  );
}
