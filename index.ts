import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeAdapters } from '@/device/native/nativeAdapters';

import { App } from './App';

const device = createNativeAdapters();

registerRootComponent(() => createElement(App, { device }));
