/** Files for the library's specs, made by Chromium so that they are independent of our code. */

async function renderHtml(page, html, render) {
  const sourcePage = await page.context().newPage();
  await sourcePage.setContent(html);
  const buffer = await render(sourcePage);
  await sourcePage.close();
  return buffer;
}

export async function createPdfFile(page, name, pageTexts) {
  const html = pageTexts.map((text) => `<p style="break-before: page">${text}</p>`).join('');
  const buffer = await renderHtml(page, html, (sourcePage) => sourcePage.pdf());
  return { name, mimeType: 'application/pdf', buffer };
}

export async function createPagePhoto(page, heading) {
  const html = `<body style="margin: 0; padding: 12vw; background: #efe9dc; font: 5vw/1.6 serif">
    <h2>${heading}</h2>${'<p>Isolate the supply before you open the control panel.</p>'.repeat(4)}`;
  const buffer = await renderHtml(page, html, (sourcePage) =>
    sourcePage.screenshot({ type: 'jpeg', fullPage: false }),
  );
  return { name: `${heading}.jpg`, mimeType: 'image/jpeg', buffer };
}
