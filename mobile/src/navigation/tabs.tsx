import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui/tab-bar';
import type { TabParamList, TabRootName } from '@/constants/routes';

import { Stack } from './define-screen';
import { TAB_SCREENS } from './screens';

const TABS: { rootName: TabRootName; TabIcon: LucideIcon }[] = [
  { rootName: 'Home', TabIcon: House },
  { rootName: 'Catalogue', TabIcon: Search },
  { rootName: 'Dictionary', TabIcon: Apple },
  { rootName: 'Community', TabIcon: UsersRound },
  { rootName: 'MyPage', TabIcon: UserRound },
];

const Tab = createBottomTabNavigator<TabParamList>();

export const tabScreenElements = Object.values(TAB_SCREENS)
  .flat()
  .map((screen) => screen.element);

export function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ rootName, TabIcon }) => (
        <Tab.Screen
          key={rootName}
          name={`${rootName}Tab`}
          options={{
            title: t(`tabs.${rootName}`),
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        >
          {() => (
            <Stack.Navigator initialRouteName={rootName} screenOptions={{ headerShown: false }}>
              {tabScreenElements}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
