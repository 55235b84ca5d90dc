import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails a test in which the page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** `options` are the preview's query parameters. */
export async function launchApp(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({ data: 'demo', ...options })}`);
  await page.getByRole('tablist').first().waitFor();
}

/** Covered screens stay mounted, so only visible controls count. A string must match exactly. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

/** Presses the row or button that shows `text`. */
export function pressText(page, text) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }), visible: true })
    .first()
    .click();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function fillField(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

/** Answers the file picker that `openPicker` opens. */
export async function chooseFiles(page, openPicker, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}

/** The file that `share` hands to the share sheet. */
export async function receiveSharedFile(page, share) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}
