// Exports the production Android and iOS bundles to dist/ and checks what they hold.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_MB = 5.2;
const MAX_EXPORT_MB = 8;
const FORBIDDEN_TEXT =
  /example\.test|demo-baulkline|baulkline-dev|emulator-api-key|127\.0\.0\.1:|createFake|Fake coach/i;

function getSizeMb(path) {
  return statSync(`dist/${path}`).size / 1e6;
}

function listProblems(platform, { bundle, assets }) {
  const bytecodeMb = getSizeMb(bundle);
  const exportMb = assets.reduce((sum, { path }) => sum + getSizeMb(path), bytecodeMb);
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB, with assets ${exportMb.toFixed(2)} MB`,
  );

  const forbiddenMatch = readFileSync(`dist/${bundle}`, 'latin1').match(FORBIDDEN_TEXT);
  const { sources } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));
  const devSources = sources.filter((source) =>
    /^\/?(dev|test|scripts)\/|\.test\.js$/.test(source),
  );
  return [
    forbiddenMatch && `holds the text "${forbiddenMatch[0]}"`,
    devSources.length > 0 && `holds ${devSources.join(', ')}`,
    bytecodeMb > MAX_BYTECODE_MB && `bytecode exceeds ${MAX_BYTECODE_MB} MB`,
    exportMb > MAX_EXPORT_MB && `export exceeds ${MAX_EXPORT_MB} MB`,
  ]
    .filter(Boolean)
    .map((problem) => `${platform} bundle: ${problem}`);
}

const platformParameters = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const { status } = spawnSync('expo', ['export', ...platformParameters, '--source-maps'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
if (status !== 0) {
  process.exit(1);
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
const problems = PLATFORMS.flatMap((platform) => listProblems(platform, fileMetadata[platform]));
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
