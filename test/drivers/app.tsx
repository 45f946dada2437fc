import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, BackHandler } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DateTimePicker } from '@Components/DateTimePicker/DateTimePicker';
import { createFakeBilling } from '@Dev/Fakes/fakeBilling';
import { createFakeCalendar } from '@Dev/Fakes/fakeCalendar';
import { createFakeNotifications } from '@Dev/Fakes/fakeNotifications';
import { type SampleData, serializeSampleData } from '@Dev/SampleData/sampleRecords';
import type { PlannerData } from '@Types/Records';

import { App } from '../../App';
import { createCalendar } from '../factories';
import { createFakeSystem } from '../fakeSystem';
import { createMemoryStorage } from '../memoryStorage';
import { getPlannerData, openStore } from '../testStore';

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

type Listener = (value?: unknown) => unknown;

let appStateListeners: Set<Listener>;
let backListeners: Set<Listener>;

function captureListeners(emitter: typeof AppState | typeof BackHandler) {
  const listeners = new Set<Listener>();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T08:15') });
  appStateListeners = captureListeners(AppState);
  backListeners = captureListeners(BackHandler);
});

export type TestServices = ReturnType<typeof createServices>;

/** Called once for each React commit. */
export const commitListener = jest.fn();

export function createServices(data: SampleData = {}) {
  return {
    storage: createMemoryStorage(serializeSampleData(data)),
    system: createFakeSystem(),
    haptics: { playEffect: jest.fn() },
    billing: createFakeBilling(),
    calendar: createFakeCalendar({ calendars: [createCalendar()], events: [] }),
    notifications: createFakeNotifications(),
    backupFiles: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn(),
      deleteExportedFiles: jest.fn(),
    },
    DateTimePicker,
  };
}

export function getStoredData(services: TestServices): PlannerData {
  return getPlannerData(openStore(services.storage.getSnapshot()));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services: TestServices) {
  render(
    <Profiler id="app" onRender={commitListener}>
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <App services={services} />
      </SafeAreaProvider>
    </Profiler>,
  );
  await advanceTime(0);
  return services;
}

export function launchApp(data: SampleData = {}) {
  return renderApp(createServices(data));
}

export function launchProApp(data: SampleData = {}) {
  return launchApp({ ...data, settings: { ...data.settings, proUnlocked: true } });
}

export async function restartApp(services: TestServices) {
  screen.unmount();
  await renderApp(services);
}

export async function enterForeground() {
  await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
}

export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}
