import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import axe from 'axe-core';
import { createInstance } from 'i18next';

import { expect, launchApp } from '../fixtures';

const language = process.env.SCREEN_LANGUAGE ?? 'en';
const colorSchemes = process.env.SCREEN_THEME?.split(',') ?? ['light', 'dark'];
const localeDirectory = path.join('src/i18n/locales', language);

const translation = Object.fromEntries(
  readdirSync(localeDirectory)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [
      path.parse(file).name,
      JSON.parse(readFileSync(path.join(localeDirectory, file), 'utf8')),
    ]),
);
const i18n = createInstance();
i18n.init({
  lng: language,
  resources: { [language]: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Screenshot specs find controls by translation key, so they run in any SCREEN_LANGUAGE. */
export const t = i18n.t;

export function launchLocalizedApp(page, options = {}) {
  return launchApp(page, { language, ...options });
}

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      // These rules concern a keyboard's focus order, which a phone does not have.
      rules: {
        'scrollable-region-focusable': { enabled: false },
        'aria-hidden-focus': { enabled: false },
      },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Saves the screen in each theme, and fails on a serious accessibility finding. */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  const directory = `screenshots/${language}-${page.viewportSize().width}`;
  const skeletons = page
    .getByRole('progressbar', { name: t('common.loading') })
    .filter({ visible: true });
  if (isLoading) await skeletons.first().waitFor();
  else await expect(skeletons).toHaveCount(0);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    // Lets the theme change and any transition finish.
    await page.waitForTimeout(350);
    await page.screenshot({ path: `${directory}/${name}.${colorScheme}.png` });
  }
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}
