import { BUILT_IN_THEMES } from '@Constants/Themes';
import { createTheme } from '@Test/factories';

import { getContrastError } from './themeValidation';

describe('getContrastError', () => {
  it.each(BUILT_IN_THEMES)('accepts $name', (theme) => {
    expect(getContrastError(theme)).toBeUndefined();
  });

  it.each([
    ['background', { bg: '#EEEEEE' }],
    ['dial face', { face: '#EEEEEE' }],
  ])('names the %s when text is unreadable on it', (areaName, colors) => {
    expect(getContrastError(createTheme(colors))).toContain(`on the ${areaName}`);
  });
});
