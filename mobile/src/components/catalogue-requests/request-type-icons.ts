import type { LucideIcon } from 'lucide-react-native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import type { CatalogueRequestType } from '@/lib/api/generated/types.gen';

export const REQUEST_TYPE_ICONS: Record<CatalogueRequestType, LucideIcon> = {
  newProduct: PackagePlus,
  ingredient: ListPlus,
  correction: PencilLine,
};
