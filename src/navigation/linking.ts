import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootRoutes } from '../types/routes';

/** Web addresses. They hold ids, never a guest's name. */
export const linking: LinkingOptions<RootRoutes> = {
  // On phones an incoming URL is a file to import, not a route.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Gallery: '',
          Logos: 'logos',
          Banner: 'banner',
          Charades: 'charades',
          Settings: 'settings',
        },
      },
      TemplatePicker: 'new',
      QuickEditor: 'signs/:signId',
      CustomEditor: 'signs/:signId/custom',
      Display: 'signs/:signId/display',
      LogoPicker: { path: 'signs/:signId/logo', parse: { slot: Number } },
      DeckEditor: 'decks/:deckId',
      AddNames: 'decks/:deckId/names',
      Play: { path: 'decks/:deckId/play', parse: { start: Number } },
      Export: 'export/:kind/:id',
      Import: 'import',
      PdfViewer: 'pdf',
      TvRemote: 'remote',
      BannerPlay: 'banner/play',
      CharadesGame: 'charades/game',
      WordLists: 'charades/lists',
      WordListEditor: 'charades/lists/:listId',
      About: 'about',
    },
  },
};
