import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { TvWindow } from '../src/components/display/TvWindow';
import { webServices } from '../src/platform/web';
import { tvFeed } from '../src/platform/web/tvWindow';
import { pointerMotion } from './pointerMotion';
import { addSampleLibrary } from './sampleLibrary';
import { popUpTv } from './tv';

const services = { ...webServices, motion: pointerMotion, tv: popUpTv };

async function start() {
  if (new URLSearchParams(location.search).has('sample')) {
    await addSampleLibrary(services);
    history.replaceState(null, '', '/');
  }
  registerRootComponent(() =>
    tvFeed
      ? createElement(TvWindow, { services, feed: tvFeed })
      : createElement(App, { services }),
  );
}

void start();
