import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { BannerPlayScreen } from '../screens/banner/BannerPlayScreen';
import { CharadesGameScreen } from '../screens/charades/CharadesGameScreen';
import { WordListEditorScreen } from '../screens/charades/WordListEditorScreen';
import { WordListsScreen } from '../screens/charades/WordListsScreen';
import { DisplayScreen } from '../screens/display/DisplayScreen';
import { TvRemoteScreen } from '../screens/display/TvRemoteScreen';
import { CustomEditorScreen } from '../screens/editor/CustomEditorScreen';
import { QuickEditorScreen } from '../screens/editor/QuickEditorScreen';
import { TemplatePickerScreen } from '../screens/editor/TemplatePickerScreen';
import { LogoPickerScreen } from '../screens/logos/LogoPickerScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AddNamesScreen } from '../screens/slides/AddNamesScreen';
import { DeckEditorScreen } from '../screens/slides/DeckEditorScreen';
import { PlayScreen } from '../screens/slides/PlayScreen';
import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { PdfViewerScreen } from '../screens/transfer/PdfViewerScreen';
import { useScheme } from '../theme';
import type { RootRoutes } from '../types/routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const FULL_SCREENS = {
  Display: DisplayScreen,
  Play: PlayScreen,
  BannerPlay: BannerPlayScreen,
  PdfViewer: PdfViewerScreen,
};

/** These face a crowd, so nothing of the app may show over them. */
export const isFullScreen = (route: string) => route in FULL_SCREENS;

export function RootStack() {
  const statusBarStyle = useScheme() === 'dark' ? 'light' : 'dark';
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, statusBarStyle, animation }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
      <Stack.Screen name="QuickEditor" component={QuickEditorScreen} />
      {/* The swipe back would take a layer that is dragged to the right. */}
      <Stack.Screen
        name="CustomEditor"
        component={CustomEditorScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="LogoPicker" component={LogoPickerScreen} />
      <Stack.Screen name="DeckEditor" component={DeckEditorScreen} />
      <Stack.Screen name="AddNames" component={AddNamesScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="TvRemote" component={TvRemoteScreen} />
      <Stack.Screen name="CharadesGame" component={CharadesGameScreen} />
      <Stack.Screen name="WordLists" component={WordListsScreen} />
      <Stack.Screen name="WordListEditor" component={WordListEditorScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group
        screenOptions={{
          animation: 'none',
          gestureEnabled: false,
          statusBarHidden: true,
          navigationBarHidden: true,
          autoHideHomeIndicator: true,
        }}
      >
        <Stack.Screen name="Display" component={FULL_SCREENS.Display} />
        <Stack.Screen name="Play" component={FULL_SCREENS.Play} />
        <Stack.Screen name="BannerPlay" component={FULL_SCREENS.BannerPlay} />
        <Stack.Screen name="PdfViewer" component={FULL_SCREENS.PdfViewer} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
