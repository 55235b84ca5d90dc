const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="580" height="200">
  <rect width="200" height="200" rx="44" fill="#0284C7"/>
  <path d="M100 36v128M45 68l110 64M45 132l110-64" stroke="#fff" stroke-width="16" stroke-linecap="round"/>
  <text x="226" y="138" font-family="Arial" font-weight="700" font-size="108" fill="#0A2540">FRIGO</text>
</svg>`;

const SIGNATURE = `<svg xmlns="http://www.w3.org/2000/svg" width="700" height="300">
  <rect width="700" height="300" fill="#fff"/>
  <path d="M40 230C120 20 190 30 150 160S220 90 250 150 300 230 340 130 390 220 440 150 520 200 660 110M90 260 600 215"
    fill="none" stroke="#000" stroke-width="6" stroke-linecap="round"/>
</svg>`;

/** A condensing unit, dirty or clean. */
function drawPhoto(width, height, unitColor) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="-50 -50 100 100" preserveAspectRatio="xMidYMid slice">
    <path d="M-50-50h100V50H-50Z" fill="#A9BCCB"/><path d="M-50 22h100v28H-50Z" fill="#6B7280"/>
    <rect x="-32" y="-22" width="64" height="48" rx="2" fill="${unitColor}"/>
    <g fill="none" stroke="#334155">
      <circle cx="-8" cy="2" r="19"/><circle cx="-8" cy="2" r="13"/><circle cx="-8" cy="2" r="7"/>
      <path d="M-27 2h38M-8-17v38M17-12h10M17-7h10M17-2h10"/>
    </g>
  </svg>`;
}

/** Image bytes by name. */
export async function renderSampleImages(page) {
  async function renderImage(svg, type) {
    await page.setContent(svg);
    return page.locator('svg').screenshot({ type, scale: 'css' });
  }
  await page.setViewportSize({ width: 1100, height: 1100 });
  return {
    logo: await renderImage(LOGO, 'png'),
    signature: await renderImage(SIGNATURE, 'png'),
    before: await renderImage(drawPhoto(1000, 750, '#A8977A'), 'jpeg'),
    after: await renderImage(drawPhoto(1000, 750, '#F1F5F9'), 'jpeg'),
    portrait: await renderImage(drawPhoto(750, 1000, '#E2E8F0'), 'jpeg'),
  };
}
