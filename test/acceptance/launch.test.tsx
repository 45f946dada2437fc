import { fireEvent, screen } from '@testing-library/react-native';

import { createServices, renderApp, restartApp, WINDOW_METRICS } from '@Test/drivers/app';
import { pressControl } from '@Test/drivers/controls';
import { listSegmentLabels } from '@Test/drivers/dial';
import { createTask } from '@Test/factories';
import { createMemoryStorage } from '@Test/memoryStorage';

function launchWithStoredValue(key: string, value: string) {
  const services = createServices();
  services.storage.set(key, value);
  return renderApp(services);
}

describe('onboarding', () => {
  it('is not shown again after Skip', async () => {
    const services = await renderApp({ ...createServices(), storage: createMemoryStorage() });

    await pressControl('Skip');
    await restartApp(services);

    expect(screen.getByText('Your day is wide open')).toBeOnTheScreen();
  });

  it('leads to the Dial from its third page', async () => {
    await renderApp({ ...createServices(), storage: createMemoryStorage() });

    fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
      nativeEvent: { contentOffset: { x: 2 * WINDOW_METRICS.frame.width } },
    });
    await pressControl('Start planning');

    expect(screen.getByTestId('dial')).toBeOnTheScreen();
  });
});

it.each([
  ['record', '[{"title":"No id"}]'],
  ['JSON text', '[{"title":"No id"'],
])('reports and retains an unreadable %s', async (_kind, storedText) => {
  const { storage } = await launchWithStoredValue('tasks', storedText);

  expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
  expect(storage.get('invalidRecords')).toContain('No id');
});

it('asks for an update when the data has a newer schemaVersion', async () => {
  await launchWithStoredValue('schemaVersion', '2');

  expect(screen.getByText('Update Dayring')).toBeOnTheScreen();
});

it('recovers from a render error with the data intact', async () => {
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const services = createServices({ tasks: [createTask()] });
  const readValue = jest.spyOn(services.storage, 'get').mockImplementation(() => {
    throw new Error('Injected fault');
  });
  await renderApp(services);
  readValue.mockRestore();

  await pressControl('Try again');

  expect(listSegmentLabels()).toEqual(['Deep work, 9:00 to 10:00']);
});
