import baseConfig from '../../playwright.config';

const DEVICES = {
  320: { height: 568, safeAreaInsets: { top: 20, bottom: 0 } },
  393: { height: 852, safeAreaInsets: { top: 59, bottom: 34 } },
  1194: { height: 834, safeAreaInsets: { top: 24, bottom: 20 } },
};

export default {
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  workers: '75%',
  timeout: 300_000,
  projects: Object.entries(DEVICES).map(([width, { height, safeAreaInsets }]) => ({
    name: width,
    // These two set their own window size, so one project runs them.
    testIgnore: width === '1194' ? [] : ['placed.spec.js', 'splitView.spec.js'],
    metadata: { safeAreaInsets },
    use: {
      viewport: { width: Number(width), height },
      deviceScaleFactor: 2,
    },
  })),
};
