import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 4_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\/|\.test\.js$/;
// On Linux, the Hermes compiler is published only for x64.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

// With source maps, Hermes leaves debug data out of the bytecode, as a release build does.
function exportBundles() {
  const flags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  if (!HAS_HERMES_COMPILER) flags.push('--no-bytecode');
  execFileSync(
    'npx',
    ['expo', 'export', ...flags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.org' },
    }
  );
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));

  const format = HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript (size limit not checked)';
  console.log(`${platform}: ${byteCount} bytes of ${format} from ${sources.length} modules`);
  if (!sources.includes('/App.js')) {
    throw new Error(`Expected the sources of ${bundlePath}.map to be relative to the project root`);
  }
  if (HAS_HERMES_COMPILER && byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
