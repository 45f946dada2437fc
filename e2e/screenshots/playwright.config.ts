import baseConfig from '../../playwright.config';

const SIZES = [
  { width: 320, height: 568, clockScenario: '12-hour' },
  { width: 390, height: 844, clockScenario: '24-hour' },
  { width: 430, height: 932, clockScenario: '12-hour' },
];

export default {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    ...SIZES.flatMap(({ clockScenario, ...viewport }) =>
      ['graphite', 'daylight'].map((themeId) => ({
        name: `${viewport.width}-${themeId}`,
        use: { viewport, baseScenario: `${themeId},${clockScenario}` },
      })),
    ),
    { name: 'animations', testMatch: 'animations.frames.ts' },
    { name: 'large-text', metadata: { textScale: 2 }, use: { baseScenario: 'sand,12-hour' } },
  ],
};
