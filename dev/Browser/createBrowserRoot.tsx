import type { ComponentType } from 'react';

import type { Services } from '@Types/Services';

import { App } from '../../App';
import { createScenarioServices } from '../Scenarios/createScenarioServices';
import { browserBackupFiles } from './browserBackupFiles';
import { BrowserPicker } from './BrowserPicker';
import { browserHaptics, browserSystem } from './browserSystem';
import { installBrowserShims } from './installBrowserShims';
import { PhoneFrame } from './PhoneFrame';

/** `?scenario=` takes a comma-separated list of scenario names. */
export function createBrowserRoot(): ComponentType {
  installBrowserShims();

  const scenarioNames = new URLSearchParams(location.search)
    .get('scenario')
    ?.split(',')
    .filter(Boolean);
  const services: Services = {
    ...createScenarioServices(scenarioNames ?? []),
    system: browserSystem,
    haptics: browserHaptics,
    backupFiles: browserBackupFiles,
    DateTimePicker: BrowserPicker,
  };

  return function BrowserRoot() {
    return (
      <PhoneFrame>
        <App services={services} />
      </PhoneFrame>
    );
  };
}
