import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { webServices } from '../src/platform/web';
import { pointerMotion } from './pointerMotion';

const services = { ...webServices, motion: pointerMotion };

registerRootComponent(() => createElement(App, { services }));
