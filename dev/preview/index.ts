import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../App';
import { createPreviewAdapters } from './createPreviewAdapters';
import { Launcher } from './Launcher';
import { readPreviewOptions } from './previewOptions';

const MAXIMUM_PHONE_WIDTH = 700;

if (window.innerWidth > MAXIMUM_PHONE_WIDTH) {
  registerRootComponent(Launcher);
} else {
  void createPreviewAdapters(readPreviewOptions()).then((device) =>
    registerRootComponent(() => createElement(App, { device })),
  );
}
