import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Share } from 'react-native';

import { App } from './App';
import { phoneCamera } from './src/platform/camera/phoneCamera';
import { readPixels } from './src/platform/camera/readPixels';
import type { Services } from './src/platform/services';
import { createPhoneWorker } from './src/platform/worker/createPhoneWorker';

const services: Services = {
  storage: AsyncStorage,
  worker: createPhoneWorker(),
  camera: phoneCamera,
  readPixels,
  shareText: (message) => Share.share({ message }),
};

registerRootComponent(() => createElement(App, { services }));
