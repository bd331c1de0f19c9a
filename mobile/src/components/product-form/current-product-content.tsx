import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryContent } from '@/components/ui/query-content';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { buildProductQueryOptions } from '@/lib/products/use-product';

interface CurrentProductContentProps {
  productId: string;
  children: (product: ProductDetail) => ReactNode;
}

/** Refetches the product before mounting a form, because the cached copy can be days old. */
export function CurrentProductContent({ productId, children }: CurrentProductContentProps) {
  const query = useQuery({ ...buildProductQueryOptions(productId), refetchOnMount: 'always' });
  return (
    <QueryContent
      query={query.isFetchedAfterMount ? query : { ...query, data: undefined }}
      skeleton={<FormSkeleton />}
    >
      {children}
    </QueryContent>
  );
}
