import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { webServices } from './src/platform/web';

registerRootComponent(() => createElement(App, { services: webServices }));
