import { test } from '@playwright/test';

import { printSamples, SAMPLE_PROFILES } from '../printSamples';

for (const [profileName, profile] of Object.entries(SAMPLE_PROFILES)) {
  test(`sample documents in ${profileName}`, async ({ page }, testInfo) => {
    await printSamples(page, {
      profile,
      deviceDirectory: testInfo.outputPath('device'),
      outputDirectory: `screenshots/documents/${profileName}`,
    });
  });
}
