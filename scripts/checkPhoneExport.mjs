// Builds the production Hermes bundles and checks what they ship. Needs no platform SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const PLATFORMS = ['android', 'ios'];
const LOCAL_MODULES = { 'store-billing': 'StoreBillingModule', 'pdf-pages': 'PdfPagesModule' };
const MAX_BUNDLE_BYTES = 8_000_000;
const FONT_EXTENSIONS = ['ttf', 'otf'];
const DEVELOPMENT_SOURCE = /^(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/;

const require = createRequire(import.meta.url);
const readJson = (...segments) => JSON.parse(readFileSync(path.join(...segments), 'utf8'));
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function runExpoTool(toolName, toolArguments) {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${toolName}`), ...toolArguments],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function readExport(outputDirectory, platform) {
  const { bundle, assets } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  const { sources } = readJson(outputDirectory, `${bundle}.map`);
  const assetsByHash = readJson(outputDirectory, 'assetmap.json');
  const findAssetName = (assetPath) =>
    Object.values(assetsByHash).find(({ fileHashes }) =>
      fileHashes.includes(path.basename(assetPath)),
    ).name;

  return {
    bundleBytes: statSync(path.join(outputDirectory, bundle)).size,
    // Sources are relative to the project root, with a leading slash.
    projectSources: sources
      .filter((source) => !source.includes('node_modules/'))
      .map((source) => source.replace(/^\//, '')),
    fonts: assets
      .filter(({ ext }) => FONT_EXTENSIONS.includes(ext))
      .map((asset) => ({
        name: findAssetName(asset.path),
        sizeBytes: statSync(path.join(outputDirectory, asset.path)).size,
      })),
  };
}

function findBundleFailures({ bundleBytes, projectSources, fonts }) {
  const failures = projectSources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `the bundle holds ${source}`);
  if (!projectSources.includes('App.tsx')) {
    failures.push('the source map lacks App.tsx, so its paths are not in the expected form');
  }
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    failures.push(`bundleBytes=${bundleBytes} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }

  // Importing a font package's index ships every weight, although the code names only a few.
  const projectCode = projectSources
    .filter((source) => /\.tsx?$/.test(source))
    .map((source) => readFileSync(path.join(PROJECT_ROOT, source), 'utf8'))
    .join('\n');
  for (const { name } of fonts) {
    if (!new RegExp(`\\b${name}\\b`).test(projectCode)) failures.push(`font ${name} is unused`);
  }
  return failures;
}

function findAutolinkingFailures(platform) {
  const autolinkingPlatform = platform === 'ios' ? 'apple' : platform;
  const { modules } = JSON.parse(
    runExpoTool('autolinking', ['resolve', '--platform', autolinkingPlatform, '--json']),
  );
  return Object.entries(LOCAL_MODULES)
    .filter(([moduleName, className]) => {
      const linkedModule = modules.find(({ packageName }) => packageName === moduleName);
      return !JSON.stringify(linkedModule ?? {}).includes(className);
    })
    .map(([moduleName]) => `modules/${moduleName} does not autolink`);
}

function checkPlatform(outputDirectory, platform) {
  const phoneExport = readExport(outputDirectory, platform);
  const { bundleBytes, fonts } = phoneExport;
  const fontBytes = fonts.reduce((sum, font) => sum + font.sizeBytes, 0);
  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)}, fonts ${formatMegabytes(fontBytes)}`,
    `(${fonts.map((font) => font.name).join(', ')})`,
  );
  return [...findBundleFailures(phoneExport), ...findAutolinkingFailures(platform)].map(
    (failure) => `${platform}: ${failure}`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'coldwright-export-'));
try {
  runExpoTool('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
  ]);
  const failures = PLATFORMS.flatMap((platform) => checkPlatform(outputDirectory, platform));
  failures.forEach((failure) => console.error(failure));
  process.exitCode = failures.length > 0 ? 1 : 0;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
