// Checks as much of the phone builds as is possible without the Android or iOS SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';

type PhonePlatform = 'android' | 'ios';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/phone');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const HERMES_BINARIES =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HAS_HERMES_BINARIES =
  process.platform === 'darwin' || process.arch === 'x64';

function runProgram(program: string, args: string[]): string {
  return execFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', program),
    args,
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: 'pipe',
      // Metro's cache in the shared temporary directory may belong to another user.
      env: { ...process.env, TMPDIR: OUTPUT_DIRECTORY },
    },
  );
}

function readText(...pathSegments: string[]): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, ...pathSegments), 'utf8');
}

/** Returns the bundle's path and the project-relative paths of its modules. */
function buildBundle(
  name: string,
  platform: PhonePlatform,
  entryFile: string,
  flags = ['--dev=false'],
) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.bundle`);
  runProgram('.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    '--minify=false',
    ...flags,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  return { bundlePath, modulePaths };
}

function checkReleaseBundle(platform: PhonePlatform): void {
  const { bundlePath, modulePaths } = buildBundle(
    platform,
    platform,
    'index.js',
  );
  const findModules = (pattern: RegExp) =>
    modulePaths.filter(modulePath => pattern.test(modulePath));
  assert.deepEqual(findModules(/^App\.tsx$/), ['App.tsx']);
  assert.deepEqual(findModules(/^(dev|__tests__|bench)\//), []);
  // A second Buffer breaks the SSH handshake, and a second Firebase app registry breaks sign-in.
  assert.deepEqual(findModules(/node_modules\/(buffer|process)\//), []);
  assert.equal(findModules(/@firebase\/app\/dist\//).length, 1);

  if (HAS_HERMES_BINARIES) {
    runProgram(`hermes-compiler/hermesc/${HERMES_BINARIES}/hermesc`, [
      '-O',
      '-w',
      '-emit-binary',
      `-out=${bundlePath}.hbc`,
      bundlePath,
    ]);
  }
}

function checkDebugEntry(): void {
  // In release mode, which reuses the modules that Metro has just transformed.
  const { modulePaths } = buildBundle(
    'debug',
    'android',
    'dev/phone/index.tsx',
  );
  assert.ok(modulePaths.includes('dev/billing/createLocalBilling.ts'));
}

function checkNativeModules(): void {
  const directory = path.join(OUTPUT_DIRECTORY, 'codegen');
  rmSync(directory, { recursive: true, force: true });
  runProgram('.bin/react-native', ['codegen', `--outputPath=${directory}`]);
  const generatedPaths = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  });
  const readGenerated = (fileName: string) => {
    const generatedPath = generatedPaths.find(candidate =>
      candidate.endsWith(fileName),
    );
    assert.ok(generatedPath, `Codegen did not write ${fileName}`);
    return readText(directory, generatedPath);
  };
  const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ');
  const iosHeader = collapseWhitespace(
    readGenerated('PaguroSpecs/PaguroSpecs.h'),
  );

  for (const name of ['CrashReporter', 'ScreenPrivacy']) {
    const javaMethods = readGenerated(`Native${name}Spec.java`).match(
      /(?<=abstract void )\w+/g,
    );
    const kotlinSource = readText(
      `android/app/src/main/java/app/paguro/${name}Module.kt`,
    );
    assert.deepEqual(
      javaMethods?.filter(
        method => !kotlinSource.includes(`override fun ${method}(`),
      ),
      [],
    );

    const protocol = iosHeader.match(`@protocol Native${name}Spec .*?@end`);
    const iosMethods = protocol?.[0].match(/- \([^;]+/g);
    const iosSource = collapseWhitespace(readText(`ios/Paguro/PGR${name}.mm`));
    assert.deepEqual(
      iosMethods?.filter(method => !iosSource.includes(method)),
      [],
    );
  }
}

function checkPolyfillsOnHermes(): void {
  const { bundlePath } = buildBundle(
    'hermes',
    'android',
    'dev/hermes/index.js',
    ['--dev=false', '--config=dev/hermes/metro.config.js'],
  );
  // The only Hermes runtime on npm is older than the phone's, and has no class syntax.
  const result = transformSync(readText(bundlePath), {
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [
      [
        '@babel/preset-env',
        {
          targets: { node: 'current' },
          include: ['transform-classes', 'transform-class-properties'],
        },
      ],
    ],
  });
  const scriptPath = `${bundlePath}.script`;
  writeFileSync(scriptPath, result?.code ?? '');
  const output = runProgram(`hermes-engine-cli/${HERMES_BINARIES}/hermes`, [
    '-w',
    scriptPath,
  ]);
  assert.equal(output.trim(), 'All checks passed');
}

function runCheck(title: string, check: () => void): void {
  console.log(title);
  check();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runProgram('.bin/tsx', ['scripts/buildPages.ts']);
runCheck('Native modules match their generated interfaces', checkNativeModules);
runCheck('Android release bundle', () => checkReleaseBundle('android'));
runCheck('iOS release bundle', () => checkReleaseBundle('ios'));
runCheck('Debug entry point', checkDebugEntry);
if (HAS_HERMES_BINARIES) {
  runCheck('SSH, SQL and FTP libraries on Hermes', checkPolyfillsOnHermes);
} else {
  console.warn(
    `NOT CHECKED: bytecode and polyfills. Hermes has no binaries for Linux on ${process.arch}.`,
  );
}
