import { fillField, getControl, getText, openTab, pressButton, pressText, test } from '../fixtures';
import { captureScreen, launchLocalizedApp, t } from './capture';

async function openSystem(page, customerName, systemLabel) {
  await openTab(page, t('common.tabs.Customers'));
  await pressText(page, customerName);
  // The last match: an open job of the system is listed above it.
  await getText(page, systemLabel).last().click();
}

test('Today and the calendar', async ({ page }) => {
  await launchLocalizedApp(page);
  await captureScreen(page, 'planning-today');
  await getControl(page, 'button', t('today.showAll', { total: 30 })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'planning-today-upcoming');
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'planning-today-reminders');
  await pressButton(page, t('calendar.title'));
  await captureScreen(page, 'planning-calendar');
  await pressButton(page, t('calendar.previousMonth'));
  await captureScreen(page, 'planning-calendar-previous-month');
});

test('first launch', async ({ page }) => {
  await launchLocalizedApp(page, { data: 'empty' });
  await captureScreen(page, 'planning-today-first-launch');
});

test('nothing due', async ({ page }) => {
  await launchLocalizedApp(page, { data: 'empty', tier: 'pro' });
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'planning-today-nothing-due');
});

test('free tier', async ({ page }) => {
  await launchLocalizedApp(page, { tier: 'free' });
  await captureScreen(page, 'planning-today-free');
  await openSystem(page, 'Macelleria Conti', 'Cold room');
  await captureScreen(page, 'planning-card-locked');
});

test('free tier without a plan', async ({ page }) => {
  await launchLocalizedApp(page, { tier: 'free' });
  await openSystem(page, 'Hotel Belvedere', 'Lobby split');
  await captureScreen(page, 'planning-card-offer');
});

test('reminder editor', async ({ page }) => {
  await launchLocalizedApp(page, { deny: 'notifications,calendar' });
  await pressButton(page, t('today.add'));
  await pressText(page, t('reminders.new'));
  await fillField(page, t('reminders.fields.title'), 'Order door seal');
  await captureScreen(page, 'planning-reminder');
  await pressButton(page, t('reminders.calendar.add'));
  await captureScreen(page, 'planning-reminder-denied');
});

test('F-gas plan', async ({ page }) => {
  await launchLocalizedApp(page);
  await openSystem(page, 'Macelleria Conti', 'Cold room');
  await captureScreen(page, 'planning-card');
  await page.getByText(`· ${t('plans.card.every', { count: 12 })}`).click();
  await captureScreen(page, 'planning-editor-fgas');
  await getControl(page, 'radio', t('plans.mode.manual')).click();
  await getControl(page, 'radio', t('common.monthCount', { count: 6 })).click();
  await pressButton(page, t('plans.pause'));
  await captureScreen(page, 'planning-editor-manual');
});

test('new plan below the threshold', async ({ page }) => {
  await launchLocalizedApp(page);
  await openSystem(page, 'Hotel Belvedere', 'Lobby split');
  await captureScreen(page, 'planning-card-no-plan');
  await pressText(page, t('plans.card.noPlan'));
  await getControl(page, 'radio', t('plans.mode.fgas')).click();
  await pressButton(page, t('plans.save'));
  await captureScreen(page, 'planning-editor-needs-interval');
});
