import { getControl } from './fixtures';

export function openStep(page, name) {
  return getControl(page, 'tab', name).click();
}

export async function drawSignature(page) {
  const pad = page.getByTestId('signature-pad');
  await pad.hover();
  const { x, y, height } = await pad.boundingBox();
  await page.mouse.move(x + 40, y + height * 0.6);
  await page.mouse.down();
  for (let phase = 0; phase < 20; phase += 0.5) {
    await page.mouse.move(
      x + 40 + phase * 9 + 14 * Math.cos(phase),
      y + height * 0.55 + (70 - phase * 3) * Math.sin(phase),
    );
  }
  await page.mouse.up();
}

/** Reloads without `data`, so the preview opens what it stored. */
export async function restartPreview(page) {
  await page.goto('/');
  await page.getByRole('tablist').first().waitFor();
}
