import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPreviewCamera } from './camera/createPreviewCamera';
import { createPreviewStorage } from './createPreviewStorage';
import { createPreviewWorker } from './createPreviewWorker';
import { App } from '../App';
import type { Services } from '../src/platform/services';

const services: Services = {
  storage: createPreviewStorage(),
  worker: createPreviewWorker(),
  ...createPreviewCamera(),
  shareText: async (text) => window.alert(text),
};

registerRootComponent(() => createElement(App, { services }));
