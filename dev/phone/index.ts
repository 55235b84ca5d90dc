import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeAdapters } from '@/device/native/nativeAdapters';

import { App } from '../../App';
import { createFakeBilling } from '../standIns/fakeBilling';

const device = { ...createNativeAdapters(), billing: createFakeBilling() };

registerRootComponent(() => createElement(App, { device }));
