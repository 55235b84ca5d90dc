import { MAXIMUM_JOB_PHOTO_COUNT } from '@/domain/job';

import {
  chooseFiles,
  fillField,
  getControl,
  getText,
  openTab,
  pressButton,
  pressText,
  test,
} from '../fixtures';
import { drawSignature, openStep } from '../jobSteps';
import { captureScreen, launchLocalizedApp, t } from './capture';

test.describe.configure({ timeout: 300_000 });

const checklistItems = t('jobs.builtInTemplates.refrigeration.items').split('\n');

async function openSystem(page, customerName, systemLabel) {
  await openTab(page, t('common.tabs.Customers'));
  await pressText(page, customerName);
  await pressText(page, systemLabel);
}

function addBeforePhotos(page) {
  return pressButton(page, t('jobs.photos.choose', { kind: t('jobs.photos.before') }));
}

function scrollToText(page, text) {
  return getText(page, text).last().scrollIntoViewIfNeeded();
}

test('an open job', async ({ page }) => {
  await launchLocalizedApp(page);
  await openSystem(page, 'Macelleria Conti', 'Cold room');
  await pressButton(page, t('jobs.start.button'));
  await captureScreen(page, 'jobs-01-kind');
  await page.getByRole('dialog').getByText(t('jobs.kind.service'), { exact: true }).click();

  await getControl(page, 'checkbox', checklistItems[0]).click();
  await getControl(page, 'checkbox', checklistItems[1]).click();
  await pressButton(page, t('jobs.checklist.noteFault', { item: checklistItems[1] }));
  await fillField(page, t('jobs.checklist.faultNote'), 'Left fan bearing is noisy');
  const notApplicableLabel = t('jobs.checklist.markNotApplicable', { item: checklistItems[2] });
  await getControl(page, 'checkbox', notApplicableLabel).click();
  await captureScreen(page, 'jobs-02-checklist');

  await openStep(page, t('jobs.steps.sign'));
  await captureScreen(page, 'jobs-08-sign');
  await pressButton(page, t('jobs.close.button'));
  await captureScreen(page, 'jobs-03-blocked');
  await pressButton(page, t('jobs.checklist.checkRemaining'));
  await getControl(page, 'radio', t('jobs.leakResult.leakRepaired')).click();
  await fillField(page, t('jobs.leakCheck.location'), 'Schrader valve, suction side');
  await scrollToText(page, t('jobs.cancel.button'));
  await captureScreen(page, 'jobs-04-leak-check');

  await openStep(page, t('jobs.steps.readings'));
  const readings = { hpBar: '15.20', liquidTempC: '31.0', lpBar: '2.60', suctionTempC: '−6.5' };
  for (const [name, text] of Object.entries(readings)) {
    await fillField(page, t(`jobs.readings.${name}`), text);
  }
  await captureScreen(page, 'jobs-05-readings');

  await openStep(page, t('jobs.steps.photos'));
  await chooseFiles(page, () => addBeforePhotos(page), ['assets/icon.png', 'assets/icon.png']);
  await getControl(
    page,
    'button',
    t('jobs.photos.name', { kind: t('jobs.photos.before'), number: 2 }),
  ).waitFor();
  await captureScreen(page, 'jobs-06-photos');

  await openStep(page, t('jobs.steps.parts'));
  await pressButton(page, t('jobs.refrigerant.record'));
  await fillField(page, t('jobs.refrigerant.quantity'), '0.8');
  await getControl(page, 'radio', t('jobs.origin.recycled')).click();
  await captureScreen(page, 'jobs-07-refrigerant');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'jobs-07-parts');

  await openStep(page, t('jobs.steps.sign'));
  await pressButton(page, t('jobs.signature.collect'));
  await drawSignature(page);
  await captureScreen(page, 'jobs-09-signature');
  await pressButton(page, t('jobs.signature.save'));
  await getText(page, t('jobs.signature.signedBy')).waitFor();
  await captureScreen(page, 'jobs-10-signed');
  await pressButton(page, t('jobs.signature.editJob'));
  await captureScreen(page, 'jobs-10-signed-edit');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('jobs.close.button'));
  await captureScreen(page, 'jobs-11-confirm');
  await pressButton(page, t('jobs.close.confirm'));
  await getText(page, t('jobs.closed.title')).waitFor();
  await captureScreen(page, 'jobs-12-closed');
});

test('the history and a closed job', async ({ page }) => {
  await launchLocalizedApp(page);
  await openSystem(page, 'Macelleria Conti', 'Cold room');
  await scrollToText(page, t('jobs.history.showAll'));
  await captureScreen(page, 'jobs-13-history-card');
  await pressButton(page, t('jobs.history.showAll'));
  await captureScreen(page, 'jobs-14-history');
  await pressText(page, t('jobs.faultCount', { count: 1 }));
  await scrollToText(page, t('jobs.photos.before'));
  await captureScreen(page, 'jobs-15-record');
  await scrollToText(page, t('jobs.signature.signedBy'));
  await captureScreen(page, 'jobs-16-record-end');
});

test('a new job and a planned recheck', async ({ page }) => {
  await launchLocalizedApp(page);
  await openTab(page, t('common.tabs.Customers'));
  await pressText(page, 'Müller & Söhne Tiefkühllogistik und Lebensmittelgroßhandel KG');
  await pressButton(page, t('customers.newJob'));
  await captureScreen(page, 'jobs-17-new');
  await pressText(page, t('jobs.kind.leakRecheck'));
  await captureScreen(page, 'jobs-18-recheck');
  await openStep(page, t('jobs.steps.parts'));
  await pressButton(page, t('jobs.refrigerant.record'));
  await captureScreen(page, 'jobs-19-banned-gas');
});

test('checklist templates', async ({ page }) => {
  await launchLocalizedApp(page);
  await openTab(page, t('common.tabs.More'));
  await pressText(page, t('jobs.templates.title'));
  await captureScreen(page, 'jobs-20-templates');
  await pressText(page, t('jobs.builtInTemplates.refrigeration.name'));
  await captureScreen(page, 'jobs-21-template');
});

test('a whole-site visit', async ({ page }) => {
  await launchLocalizedApp(page);
  await pressButton(page, t('visits.start', { count: 30 }));
  await pressButton(page, t('visits.skip.system', { system: 'Cabinet 2' }));
  await captureScreen(page, 'jobs-22-visit-skip');
  await pressText(page, t('visits.skip.reasons.noAccess'));
  await pressButton(page, t('jobs.nextStep', { step: 'Cabinet 1' }));
  await pressButton(page, t('jobs.checklist.checkRemaining'));
  await pressButton(page, t('jobs.close.button'));
  await pressButton(page, t('visits.closeAndContinue'));
  await getControl(page, 'heading', 'Cabinet 3').waitFor();
  await captureScreen(page, 'jobs-23-visit-job');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'jobs-24-visit');
  await pressButton(page, t('common.moreActions'));
  await pressText(page, t('visits.skip.remaining'));
  await pressText(page, t('visits.skip.reasons.noTime'));
  await getControl(page, 'button', t('jobs.signature.collect')).waitFor();
  await captureScreen(page, 'jobs-25-visit-ready');
  await pressButton(page, t('jobs.signature.collect'));
  await drawSignature(page);
  await pressButton(page, t('visits.signAndFinish'));
  await getText(page, t('jobs.signature.signedBy')).waitFor();
  await captureScreen(page, 'jobs-26-visit-finished');
});

test('a failed save', async ({ page }) => {
  await launchLocalizedApp(page);
  await pressText(page, 'Lobby split');
  await getControl(page, 'status', t('common.saved')).waitFor();
  // The preview stores each commit in IndexedDB.
  await page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new Error('database or disk is full');
    };
  });
  await pressButton(page, t('jobs.checklist.checkRemaining'));
  await getText(page, t('jobs.notSaved')).waitFor();
  await captureScreen(page, 'jobs-27-failed-save');
});

test('the photo limit', async ({ page }) => {
  await launchLocalizedApp(page);
  await pressText(page, 'Lobby split');
  await openStep(page, t('jobs.steps.photos'));
  const files = Array(MAXIMUM_JOB_PHOTO_COUNT).fill('assets/icon.png');
  await chooseFiles(page, () => addBeforePhotos(page), files);
  const limitText = t('jobs.photos.limit', { maximum: MAXIMUM_JOB_PHOTO_COUNT });
  await getText(page, limitText).waitFor({ timeout: 120_000 });
  await captureScreen(page, 'jobs-28-photo-limit');
});

test('a cancelled job', async ({ page }) => {
  await launchLocalizedApp(page);
  await pressText(page, 'Lobby split');
  // Cancelling goes back, so the state stays on screen only if the job is in the stack twice.
  await pressText(page, t('jobs.systemLink.title'));
  await pressText(page, t('jobs.inProgress'));
  await pressButton(page, t('jobs.cancel.button'));
  await captureScreen(page, 'jobs-29-cancel');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('jobs.cancel.confirm') })
    .click();
  await getControl(page, 'button', t('jobs.start.button')).waitFor();
  await pressButton(page, t('common.back'));
  await getText(page, t('jobs.cancel.doneTitle')).waitFor();
  await captureScreen(page, 'jobs-30-cancelled');
});
