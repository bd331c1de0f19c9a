import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { MyTrialsMenuRow } from '@/components/trials/my-trials-menu-row';
import { MenuRow } from '@/components/ui/menu-row';
import { SectionCard } from '@/components/ui/section-card';

export function ActivityMenu() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <SectionCard title={t('menu.activity')}>
      <MyTrialsMenuRow />
      <MenuRow
        icon={Bookmark}
        label={t('menu.savedProducts')}
        onPress={() => navigation.navigate('SavedProducts')}
      />
      <MenuRow
        icon={Star}
        label={t('menu.myReviews')}
        onPress={() => navigation.navigate('MyReviews')}
      />
      <MenuRow
        icon={PencilLine}
        label={t('menu.myPosts')}
        onPress={() => navigation.navigate('MyPosts')}
      />
      <MenuRow
        icon={PackagePlus}
        label={t('menu.catalogueRequests')}
        onPress={() => navigation.navigate('CatalogueRequests')}
      />
    </SectionCard>
  );
}
