import { execFileSync } from 'node:child_process';
import path from 'node:path';

export type Platform = 'android' | 'ios';

const CLI_PATH = 'node_modules/react-native/cli.js';

const HERMES_BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** Returns the standard output of `command`. */
export function runReactNative(command: string, options: Record<string, string> = {}): string {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [CLI_PATH, command, ...optionArguments], {
    encoding: 'utf8',
  });
}

/** Uses the options of React Native's Gradle and Xcode builds. Also writes `<bundlePath>.map`. */
export function bundleRelease(platform: Platform, entryPath: string, bundlePath: string): void {
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': entryPath,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.dirname(bundlePath),
  });
}

/** `rootDirectory` holds one directory of binaries for each host operating system. */
export function getHermesToolPath(rootDirectory: string, toolName: string): string {
  const binaryDirectory = HERMES_BINARY_DIRECTORIES[process.platform];
  if (!binaryDirectory) {
    throw new Error(`${toolName} has no binary for platform "${process.platform}"`);
  }
  const extension = process.platform === 'win32' ? '.exe' : '';
  return path.resolve(rootDirectory, binaryDirectory, toolName + extension);
}
