import { screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { createDefaultData } from '@Domain/defaultData';
import { getStoredData, launchApp, launchProApp } from '@Test/drivers/app';
import { pressButtons, pressControl } from '@Test/drivers/controls';
import { setTimeField } from '@Test/drivers/taskSheet';
import { createSeries, createTask, createTheme } from '@Test/factories';
import backupFixture from '@Test/fixtures/backup-v1.json';
import type { PickedFile } from '@Types/Backup';

const task = createTask();

describe('12-hour mode', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Settings');
    await pressControl('24-hour time', 'switch');
    await pressControl('Back');
  });

  it('labels the dial from 12a to 11p', () => {
    const labels = screen
      .getByTestId('dial')
      .findAllByType(SvgText)
      .map(({ props }) => props.children);

    expect([labels[0], labels[9], labels[12], labels[23]]).toEqual(['12a', '9a', '12p', '11p']);
  });

  it('shows a.m. and p.m. in the sheet', async () => {
    await pressControl('Add task');
    await setTimeField('End', 13);

    expect(screen.getByLabelText('Start, 9:00 a.m.')).toBeOnTheScreen();
    expect(screen.getByLabelText('End, 1:00 p.m.')).toBeOnTheScreen();
  });
});

it('uses the default task length for a new task', async () => {
  await launchApp();
  await pressButtons('Settings', /^Default task length/);
  await pressControl('45 min', 'radio');

  await pressButtons('Back', 'Add task');

  expect(screen.getByLabelText('End, 9:45')).toBeOnTheScreen();
});

describe('Erase all data', () => {
  it('resets everything after two confirmations', async () => {
    const services = await launchProApp({
      tasks: [task],
      series: [createSeries()],
      themes: [createTheme()],
    });

    await pressButtons('Settings', 'Erase all data', 'Erase', 'Erase everything');

    expect(getStoredData(services)).toEqual(createDefaultData(true));
  });

  it('deletes the cached copy of an exported backup', async () => {
    const services = await launchApp();

    await pressButtons('Settings', 'Erase all data', 'Erase', 'Erase everything');

    expect(services.backupFiles.deleteExportedFiles).toHaveBeenCalled();
  });

  it('changes nothing when the second confirmation is cancelled', async () => {
    const services = await launchApp({ tasks: [task] });

    await pressButtons('Settings', 'Erase all data', 'Erase', 'Cancel');

    expect(getStoredData(services).tasks).toEqual([task]);
  });
});

describe('backup', () => {
  async function pickBackupFile(file: PickedFile) {
    const services = await launchApp({ tasks: [task] });
    services.backupFiles.pickFile.mockResolvedValue(file);
    await pressButtons('Settings', 'Restore from backup');
    return services;
  }

  it('shares a dated file with the stored tasks', async () => {
    const { backupFiles } = await launchApp({ tasks: [task] });

    await pressButtons('Settings', 'Export backup');

    expect(backupFiles.shareFile).toHaveBeenCalledWith(
      'dayring-backup-2027-01-13.json',
      expect.stringContaining(task.id),
    );
  });

  it('reports a failed export', async () => {
    (await launchApp()).backupFiles.shareFile.mockRejectedValue(new Error('Injected fault'));

    await pressButtons('Settings', 'Export backup');

    expect(screen.getByText('Could not export the backup')).toBeOnTheScreen();
  });

  it('shows what a file holds and what it replaces', async () => {
    await pickBackupFile({ status: 'read', text: JSON.stringify(backupFixture) });

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /In the backup4 tasks.*on this phone1 task/,
    );
  });

  it.each([
    ['Replace everything', backupFixture.tasks],
    ['Cancel', [task]],
  ])('applies the answer "%s"', async (answer, expectedTasks) => {
    const services = await pickBackupFile({ status: 'read', text: JSON.stringify(backupFixture) });

    await pressControl(answer);

    expect(getStoredData(services).tasks).toEqual(expectedTasks);
  });

  it.each<[PickedFile, RegExp]>([
    [{ status: 'tooLarge' }, /over 50 MB/],
    [{ status: 'read', text: '[]' }, /not a Dayring backup/],
  ])('names the cause when it rejects %j', async (file, expectedText) => {
    await pickBackupFile(file);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
