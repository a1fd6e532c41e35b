import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, type ViewStyle } from 'react-native';
import { BannerScreen } from '../screens/banner/BannerScreen';
import { CharadesScreen } from '../screens/charades/CharadesScreen';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { LogosScreen } from '../screens/logos/LogosScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useLayout } from '../theme';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

// On the web an inactive tab stays in the DOM, where it would take keyboard focus.
const INACTIVE_SCENE_STYLE = Platform.select<ViewStyle>({
  web: { display: 'none' },
});

export function Tabs() {
  const tabBarPosition = useLayout().isSideBySide ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({ navigation, route }) => {
        const { routes, index } = navigation.getState();
        const isActive = routes[index]?.key === route.key;
        return {
          headerShown: false,
          tabBarPosition,
          sceneStyle: isActive ? undefined : INACTIVE_SCENE_STYLE,
        };
      }}
    >
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Logos" component={LogosScreen} />
      <Tab.Screen name="Banner" component={BannerScreen} />
      <Tab.Screen name="Charades" component={CharadesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
