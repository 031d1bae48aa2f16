// Checks as much of a release build as is possible without Xcode or Gradle.
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve, sep } from 'node:path';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');
const MODULES_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules');
const PLATFORMS = ['ios', 'android'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE_PATTERN = /^(bench|dev|test)\/|^src\/.*\.test\./;
const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

function parseJsonFile(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function runProgram(executable, programArguments) {
  return execFileSync(executable, programArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(cliArguments) {
  const cliPath = join(MODULES_DIRECTORY, 'react-native/cli.js');
  return runProgram(process.execPath, [cliPath, ...cliArguments]);
}

/** Returns the bundle's source paths, relative to the project. */
function buildBundle(platform, bundlePath) {
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    // The native builds also leave minification to hermesc.
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}.assets`,
  ]);
  return parseJsonFile(`${bundlePath}.map`).sources.map(source =>
    relative(PROJECT_DIRECTORY, source).replaceAll(sep, '/'),
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath) {
  const hermescPath = join(
    MODULES_DIRECTORY,
    'hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function hasNativeCode(packageName) {
  const directory = join(MODULES_DIRECTORY, packageName);
  return (
    existsSync(join(directory, 'android/build.gradle')) ||
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

// Autolinking sees direct dependencies only, so the bundled packages count too.
function listNativePackages(sources) {
  const { dependencies } = parseJsonFile(
    join(PROJECT_DIRECTORY, 'package.json'),
  );
  const packageNames = new Set([
    ...Object.keys(dependencies),
    ...sources.flatMap(source => PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? []),
  ]);
  packageNames.delete('react-native');
  return [...packageNames].filter(hasNativeCode);
}

/** Returns a message for each failed check. */
function checkPlatform(platform, linkedPackages, outputDirectory) {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sources = buildBundle(platform, bundlePath);
  const bytecodeMegabytes = (compileBundle(bundlePath) / 1e6).toFixed(1);
  const nativePackages = listNativePackages(sources);
  console.log(
    `${platform}: ${sources.length} modules, ${bytecodeMegabytes} MB of bytecode, ${nativePackages.length} native packages`,
  );

  return [
    ...sources
      .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map(source => `${platform}: the release bundle contains ${source}`),
    ...nativePackages
      .filter(name => !linkedPackages[name]?.platforms[platform])
      .map(name => `${platform}: react-native config doesn't link ${name}`),
  ];
}

function checkBundles() {
  const { dependencies } = JSON.parse(runReactNative(['config']));
  const outputDirectory = mkdtempSync(join(tmpdir(), 'oriai-bundles-'));
  try {
    return PLATFORMS.flatMap(platform =>
      checkPlatform(platform, dependencies, outputDirectory),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const failureMessages = checkBundles();
if (failureMessages.length > 0) {
  console.error(failureMessages.join('\n'));
  process.exitCode = 1;
}
