// Runs the steps of a release build that need no platform SDK, and checks their output.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { listUncreditedPackages } from './licences';

const OUTPUT_DIRECTORY = 'build/phone';
const CLI_PATH = 'node_modules/react-native/cli.js';
const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 4_500_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  'react-native-gesture-handler',
  'react-native-localize',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-webview',
];

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

function runReactNative(command: string, options: Record<string, string>): void {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [CLI_PATH, command, ...optionArguments], { stdio: 'inherit' });
}

function checkAutolinking(): void {
  const configJson = execFileSync(process.execPath, [CLI_PATH, 'config'], { encoding: 'utf8' });
  const { dependencies }: AutolinkingConfig = JSON.parse(configJson);
  for (const platform of PLATFORMS) {
    const unlinkedNames = NATIVE_LIBRARIES.filter(name => !dependencies[name]?.platforms[platform]);
    if (unlinkedNames.length > 0) {
      throw new Error(`Libraries not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`autolinking: ${NATIVE_LIBRARIES.length} libraries on each platform`);
}

function checkCodegen(): void {
  runReactNative('codegen', { platform: 'all', outputPath: `${OUTPUT_DIRECTORY}/codegen` });
  console.log('codegen: every native specification accepted');
}

function checkBundledModules(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = DEVELOPMENT_DIRECTORIES.flatMap(directory =>
    sources.filter(source => path.resolve(source).startsWith(path.resolve(directory) + path.sep)),
  );
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`);
  }
  const uncreditedPackages = listUncreditedPackages(sources);
  if (uncreditedPackages.length > 0) {
    throw new Error(`scripts/transitivePackages.json lacks: ${uncreditedPackages.join(', ')}`);
  }
}

/** Uses the flags of React Native's Gradle and Xcode builds. */
function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) throw new Error(`hermesc has no binary for platform "${process.platform}"`);
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(path.resolve(compilerPath), [...flags, '-out', bytecodePath, bundlePath]);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Returns a line that reports the sizes. */
function buildPlatform(platform: Platform): string {
  const platformDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${platformDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${platformDirectory}/index.hbc`;
  mkdirSync(platformDirectory, { recursive: true });

  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': platformDirectory,
  });
  checkBundledModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  const bytecodeBytes = statSync(bytecodePath).size;
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return `${platform}: bundle ${bundleSize}, bytecode ${formatMegabytes(bytecodeBytes)}`;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
checkCodegen();
console.log(PLATFORMS.map(buildPlatform).join('\n'));
