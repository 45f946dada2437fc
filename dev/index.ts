import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserRoot } from './Browser/createBrowserRoot';
import { createDeviceRoot } from './Device/createDeviceRoot';

registerRootComponent(Platform.OS === 'web' ? createBrowserRoot() : createDeviceRoot());
