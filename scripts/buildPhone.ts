// Runs the steps of a release build that need no platform SDK, and checks their output.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { listUncreditedPackages } from './licences';
import { listStartupModules } from './listStartupModules';
import {
  bundleRelease,
  getHermesToolPath,
  type Platform,
  runReactNative,
} from './reactNativeTools';

const OUTPUT_DIRECTORY = 'build/phone';
const PLATFORMS: readonly Platform[] = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 4_500_000;
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test', 'node_modules/react-native-web'];
/** The parser, the WebView pages, the search index and the solvers load after Home has appeared. */
const DEFERRED_MODULES =
  /mathjsParser|Page\.json|minisearch|searchIndex|api[/\\](algebra|calculator|solver|plot)/;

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

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

function checkAutolinking(): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative('config'));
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

function checkBundledModules(bundlePath: string, sources: string[]): void {
  const developmentModules = DEVELOPMENT_DIRECTORIES.flatMap(directory =>
    sources.filter(source => path.resolve(source).startsWith(path.resolve(directory) + path.sep)),
  );
  if (developmentModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentModules.join(', ')}`);
  }
  const uncreditedPackages = listUncreditedPackages(sources);
  if (uncreditedPackages.length > 0) {
    throw new Error(`scripts/transitivePackages.json lacks: ${uncreditedPackages.join(', ')}`);
  }
}

async function checkStartupModules(bundlePath: string, sources: string[]): Promise<void> {
  const modulePaths = await listStartupModules(readFileSync(bundlePath, 'utf8'), sources);
  const deferredPaths = modulePaths.filter(modulePath => DEFERRED_MODULES.test(modulePath));
  if (deferredPaths.length > 0) {
    throw new Error(`${bundlePath} loads deferred modules for Home: ${deferredPaths.join(', ')}`);
  }
  console.log(`${bundlePath}: Home loads ${modulePaths.length} of ${sources.length} modules`);
}

/** Uses the flags of React Native's Gradle and Xcode builds. */
function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = getHermesToolPath('node_modules/hermes-compiler/hermesc', 'hermesc');
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath]);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function buildPlatform(platform: Platform): Promise<void> {
  const platformDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${platformDirectory}/index.bundle`;
  const bytecodePath = `${platformDirectory}/index.hbc`;
  mkdirSync(platformDirectory, { recursive: true });

  bundleRelease(platform, 'index.js', bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  checkBundledModules(bundlePath, sources);
  await checkStartupModules(bundlePath, sources);
  compileBytecode(bundlePath, bytecodePath);

  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  const bytecodeBytes = statSync(bytecodePath).size;
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: bundle ${bundleSize}, bytecode ${formatMegabytes(bytecodeBytes)}`);
}

async function buildPhone(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  checkAutolinking();
  checkCodegen();
  for (const platform of PLATFORMS) await buildPlatform(platform);
}

void buildPhone();
