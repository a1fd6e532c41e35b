import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { TvHost } from '../components/display/TvHost';
import { PictureHost } from '../components/export/PictureHost';
import { Notices } from '../components/root/Notices';
import { IncomingFiles } from '../components/transfer/IncomingFiles';
import { usePalette, useScheme } from '../theme';
import type { RootRoutes } from '../types/routes';
import { linking } from './linking';
import { isFullScreen, RootStack } from './RootStack';

const AT_GALLERY = { routes: [{ name: 'Tabs' }] };
const DOCUMENT_TITLE = { formatter: () => 'Hailcard' };

function useNavigationTheme() {
  const { ground, card, border, text, primary } = usePalette();
  const dark = useScheme() === 'dark';
  return useMemo(() => {
    const ours = { background: ground, card, border, text, primary };
    return {
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, ...ours },
    };
  }, [dark, ground, card, border, text, primary]);
}

export function Navigation({ startAtGallery }: { startAtGallery: boolean }) {
  const container = useNavigationContainerRef<RootRoutes>();
  const [route, setRoute] = useState<string>();
  const noteRoute = () => setRoute(container.getCurrentRoute()?.name);
  const facesCrowd = route === undefined || isFullScreen(route);
  return (
    <NavigationContainer
      ref={container}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      initialState={startAtGallery ? AT_GALLERY : undefined}
      onReady={noteRoute}
      onStateChange={noteRoute}
    >
      <PictureHost />
      <RootStack />
      <TvHost hidesBar={facesCrowd || route === 'TvRemote'} />
      <IncomingFiles />
      {!facesCrowd && <Notices />}
    </NavigationContainer>
  );
}
