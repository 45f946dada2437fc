import { registerDevMenuItems } from 'expo-dev-client';
import type { ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DateTimePicker } from '@Components/DateTimePicker/DateTimePicker';
import { deviceBackupFiles } from '@Services/deviceBackupFiles';
import { deviceCalendar } from '@Services/deviceCalendar';
import { deviceHaptics } from '@Services/deviceHaptics';
import { createDeviceNotifications } from '@Services/deviceNotifications';
import { deviceSystem } from '@Services/deviceSystem';
import type { Services } from '@Types/Services';

import { App } from '../../App';
import { createScenarioServices, scenarioStorage } from '../Scenarios/createScenarioServices';
import { SCENARIO_NAMES } from '../Scenarios/scenarios';

function selectScenario(name: string): void {
  scenarioStorage.set('selectedScenario', name);
  scenarioStorage.delete('seededScenario');
  void deviceSystem.reloadApp();
}

/** Uses the fake store, and the real calendar and notifications unless a scenario is about them. */
export function createDeviceRoot(): ComponentType {
  void registerDevMenuItems(
    SCENARIO_NAMES.map((name) => ({
      name: `Scenario: ${name}`,
      callback: () => selectScenario(name),
    })),
  );

  const scenarioName = scenarioStorage.get('selectedScenario');
  const fakes = createScenarioServices(scenarioName ? [scenarioName] : []);
  const services: Services = {
    storage: fakes.storage,
    system: deviceSystem,
    haptics: deviceHaptics,
    billing: fakes.billing,
    calendar: scenarioName?.startsWith('calendar-') ? fakes.calendar : deviceCalendar,
    notifications: scenarioName?.startsWith('notifications-')
      ? fakes.notifications
      : createDeviceNotifications(),
    backupFiles: deviceBackupFiles,
    DateTimePicker,
  };

  return function DeviceRoot() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  };
}
