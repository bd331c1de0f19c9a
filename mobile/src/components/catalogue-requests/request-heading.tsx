import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { CardHeading } from '@/components/ui/card-heading';
import type { CatalogueRequestSummary } from '@/lib/api/generated/types.gen';

interface RequestHeadingProps {
  request: CatalogueRequestSummary;
  /** Further badges. */
  children?: ReactNode;
}

export function RequestHeading({ request, children }: RequestHeadingProps) {
  const { t } = useTranslation('catalogue-requests');
  return (
    <CardHeading timestamp={request.createdAt}>
      <Badge tone="primary" label={t(`types.${request.type}.label`)} />
      {children}
    </CardHeading>
  );
}
