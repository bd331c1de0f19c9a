import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { useIsProductSaved, useSetProductSaved } from '@/lib/products/use-saved-products';

export function SaveProductButton({ productId }: { productId: string }) {
  const { t } = useTranslation('products');
  const isSavedOnServer = useIsProductSaved(productId);
  const { mutate: setSaved, isPending, variables: isSaveRequested } = useSetProductSaved(productId);
  const isSaved = isPending ? isSaveRequested : isSavedOnServer;

  function toggleSaved(): void {
    playSelectionHaptic();
    setSaved(!isSaved, {
      onSuccess: () => showToast(isSaved ? t('saved.removed') : t('saved.added')),
    });
  }

  return (
    <IconButton
      icon={Bookmark}
      label={isSaved ? t('saved.remove') : t('saved.add')}
      color={isSaved ? 'primary' : 'textPrimary'}
      isFilled={isSaved}
      onPress={toggleSaved}
    />
  );
}
