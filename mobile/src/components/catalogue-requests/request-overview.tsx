import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { PhotoStrip } from '@/components/ui/photo-strip';
import { Text } from '@/components/ui/text';
import type { CatalogueRequestDetail } from '@/lib/api/generated/types.gen';
import { getDisplayName } from '@/lib/text/get-display-name';

import { RequestHeading } from './request-heading';
import { RequestNote } from './request-note';

/** The product, the member's note and the label photos. */
export function RequestOverview({ request }: { request: CatalogueRequestDetail }) {
  const { t } = useTranslation('catalogue-requests');
  const navigation = useNavigation();
  const productId = request.product.id;
  return (
    <Column gap="md">
      <RequestHeading request={request} />
      {productId === null ? (
        <ProductRow product={request.product} />
      ) : (
        <ProductRow
          product={request.product}
          trailing={<Icon icon={ChevronRight} color="textTertiary" />}
          onPress={() => navigation.navigate('Product', { productId })}
        />
      )}
      <RequestNote
        title={t('queue.sender', { name: getDisplayName(request.user) })}
        note={request.memberNote}
      />
      <PhotoStrip urls={request.photoUrls} size={132} />
      {request.photoUrls.length === 0 && (
        <Text variant="hint" color="textTertiary">
          {t('decision.noPhotos')}
        </Text>
      )}
    </Column>
  );
}
