import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DateTimePicker } from '@Components/DateTimePicker/DateTimePicker';
import { deviceBackupFiles } from '@Services/deviceBackupFiles';
import { deviceCalendar } from '@Services/deviceCalendar';
import { deviceHaptics } from '@Services/deviceHaptics';
import { createDeviceNotifications } from '@Services/deviceNotifications';
import { createDeviceStorage } from '@Services/deviceStorage';
import { deviceSystem } from '@Services/deviceSystem';
import { createStoreBilling } from '@Services/storeBilling';
import type { Services } from '@Types/Services';

import { App } from './App';
import { storeBillingModule } from './modules/store-billing';

const services: Services = {
  storage: createDeviceStorage('dayring'),
  system: deviceSystem,
  haptics: deviceHaptics,
  billing: createStoreBilling(storeBillingModule),
  calendar: deviceCalendar,
  notifications: createDeviceNotifications(),
  backupFiles: deviceBackupFiles,
  DateTimePicker,
};

void preventAutoHideAsync();
registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  ),
);
