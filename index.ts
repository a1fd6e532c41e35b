// First: fontkit builds its decoders as it is imported.
import './src/platform/native/textDecoder';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { nativeServices } from './src/platform/native';

registerRootComponent(() => createElement(App, { services: nativeServices }));
