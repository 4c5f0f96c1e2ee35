// Builds both release bundles, compiles them as the native builds do, and checks their contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT_DIRECTORY } from '../dev/server/stack';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build', 'bundles');
const HERMESC_PATH = join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1_000_000).toFixed(2)} MB`;
}

function checkBundle(platform: string): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const bundleOptions = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync('react-native', ['bundle', ...bundleOptions], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const modulePaths = sources.map(source => relative(ROOT_DIRECTORY, source));
  const devModulePaths = modulePaths.filter(path => path.startsWith('dev/'));
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(`The source map of the ${platform} bundle does not list src/App.tsx`);
  }
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${devModulePaths.join(', ')}`);
  }
  console.log(
    `${platform}: ${modulePaths.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ` +
      `${formatFileSize(bytecodePath)} of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);
