import {
  chooseFiles,
  expect,
  getText,
  launchApp,
  openTab,
  pressButton,
  pressText,
  receiveSharedFile,
  test,
} from '../fixtures';

async function openBackupScreen(page) {
  await openTab(page, 'More');
  await pressText(page, 'Backup');
}

test('a backup moves the customers to an empty installation', async ({ page }) => {
  await launchApp(page);
  await openBackupScreen(page);
  await pressButton(page, 'Export backup');
  const archive = await receiveSharedFile(page, () => pressText(page, 'Save to a folder'));
  await expect(getText(page, 'Backup saved')).toBeVisible();

  await launchApp(page, { data: 'empty' });
  await openBackupScreen(page);
  await chooseFiles(page, () => pressButton(page, 'Import backup'), archive.path);
  await pressButton(page, 'Replace all data');
  await pressButton(page, 'OK');

  await page.reload();
  await openTab(page, 'Customers');
  await expect(getText(page, 'Gelateria Nuvola').last()).toBeVisible();
});
