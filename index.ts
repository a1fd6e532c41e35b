// First: fontkit builds its decoders as it is imported.
import './src/platform/native/textDecoder';
import { registerRootComponent } from 'expo';
import { createElement, useState } from 'react';
import { App } from './App';
import { createNativeServices } from './src/platform/native';

function Root() {
  // Android keeps the JS runtime across activities, each with its own launch URL.
  const [services] = useState(createNativeServices);
  return createElement(App, { services });
}

registerRootComponent(Root);
