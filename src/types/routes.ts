import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A sign or a deck. */
export interface ItemRef {
  kind: 'sign' | 'deck';
  id: string;
}

export type TabRoutes = {
  Gallery: undefined;
  Logos: undefined;
  Banner: undefined;
  Charades: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TemplatePicker: { deckId?: string } | undefined;
  QuickEditor: { signId: string };
  CustomEditor: { signId: string };
  Display: { signId: string };
  /** Fills one of the sign's logo slots, or one of its logo layers. */
  LogoPicker: { signId: string; slot?: number; layerId?: string };
  DeckEditor: { deckId: string };
  AddNames: { deckId: string };
  Play: { deckId: string; start?: number };
  Export: ItemRef;
  Import: undefined;
  /** Without an export, shows the PDF that was opened from outside. */
  PdfViewer: { exportId?: string } | undefined;
  TvRemote: undefined;
  BannerPlay: undefined;
  CharadesGame: undefined;
  WordLists: undefined;
  WordListEditor: { listId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends RootRoutes {}
  }
}
