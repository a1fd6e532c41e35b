import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { TvWindow } from './src/components/display/TvWindow';
import { webServices as services } from './src/platform/web';
import { keepOffline } from './src/platform/web/keepOffline';
import { tvFeed } from './src/platform/web/tvWindow';

if (!tvFeed) keepOffline();

registerRootComponent(() =>
  tvFeed
    ? createElement(TvWindow, { services, feed: tvFeed })
    : createElement(App, { services }),
);
