import { screen } from '@testing-library/react-native';

import { getStoredData, launchApp } from '@Test/drivers/app';
import { fillField, pressButtons, pressControl } from '@Test/drivers/controls';
import { createTheme } from '@Test/factories';
import type { Settings } from '@Types/Records';

async function openThemes(settings: Partial<Settings> = { proUnlocked: true }) {
  const services = await launchApp({ themes: [createTheme()], settings });
  await pressButtons('Settings', /^Themes, /);
  return services;
}

it('applies the colour scheme of a chosen theme to the system UI', async () => {
  const { system } = await openThemes({});

  await pressControl('Sand', 'radio');

  expect(system.setColorScheme).toHaveBeenLastCalledWith('light');
});

describe('the theme editor', () => {
  it('saves and activates a new theme', async () => {
    const services = await openThemes();
    await pressButtons('Create custom');
    fillField('Name', ' Dusk ');
    await pressControl('Plum', 'radio');

    await pressControl('Save theme');

    expect(getStoredData(services).themes[1]).toMatchObject({ name: 'Dusk', bg: '#2A1833' });
    expect(screen.getByRole('radio', { name: 'Dusk' })).toBeChecked();
  });

  it('replaces an edited theme', async () => {
    const services = await openThemes();
    await pressControl('Edit Harbour');
    fillField('Name', 'Marina');

    await pressControl('Save theme');

    expect(getStoredData(services).themes).toEqual([createTheme({ name: 'Marina' })]);
  });

  it('refuses unreadable text and says why', async () => {
    const services = await openThemes();
    await pressControl('Edit Harbour');
    await pressControl('White', 'radio');

    await pressControl('Save theme');

    expect(screen.getAllByText(/too hard to read on the background/)[0]).toBeOnTheScreen();
    expect(getStoredData(services).themes).toEqual([createTheme()]);
  });

  it('prompts before it discards changes', async () => {
    await openThemes();
    await pressControl('Create custom');
    fillField('Name', 'Dusk');

    await pressButtons('Back', 'Discard');

    expect(screen.getByRole('heading', { name: 'Themes' })).toBeOnTheScreen();
  });
});

describe('a custom theme without Pro', () => {
  it('opens the Paywall when chosen', async () => {
    await openThemes({});

    await pressControl('Harbour', 'radio');

    expect(screen.getByText('Custom themes are part of Pro.')).toBeOnTheScreen();
  });

  it('can be deleted while active, which selects the default', async () => {
    const services = await openThemes({ themeId: 'harbour' });

    await pressButtons('Delete Harbour', 'Delete');

    expect(getStoredData(services)).toMatchObject({
      themes: [],
      settings: { themeId: 'graphite' },
    });
  });
});
