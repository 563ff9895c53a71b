import { readdirSync, readFileSync } from 'node:fs';
import packageManifest from '../package.json';
import transitivePackages from './transitivePackages.json';

/** These have no licence file of their own; that of react-native covers them. */
const REACT_NATIVE_PACKAGES = /^(@react-native\/|metro-runtime$)/;
const BUNDLED_PACKAGES = [
  ...Object.keys(packageManifest.dependencies),
  ...transitivePackages,
].sort();

interface Licence {
  name: string;
  /** An SPDX identifier. */
  type: string;
  paragraphs: string[];
}

/** Joins hard-wrapped lines, so that the text reflows. Hermes stores equal paragraphs once. */
function readLicence(name: string, type: string, filePath: string): Licence {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}\s*$|^#+ /gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
  return { name, type, paragraphs };
}

function readPackageLicence(packageName: string): Licence {
  const directory = `node_modules/${packageName}`;
  const { license: type } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as {
    license: string;
  };
  const paragraphs = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .flatMap(fileName => readLicence(packageName, type, `${directory}/${fileName}`).paragraphs);
  return { name: packageName, type, paragraphs };
}

/** Reads the licence texts that the About screen shows. */
export function readLicences(): { app: Licence; thirdParty: Licence[] } {
  return {
    app: readLicence('Joulekit', packageManifest.license, 'LICENSE'),
    thirdParty: [
      readLicence('Inter', 'OFL-1.1', 'assets/licences/Inter-OFL.txt'),
      readLicence('STIX Two Text', 'OFL-1.1', 'assets/licences/STIXTwoText-OFL.txt'),
      ...BUNDLED_PACKAGES.map(readPackageLicence),
    ],
  };
}

/** Lists the packages among a bundle's `modulePaths` whose licence the About screen lacks. */
export function listUncreditedPackages(modulePaths: readonly string[]): string[] {
  const packageNames = modulePaths.flatMap(
    modulePath => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter(
    name => !BUNDLED_PACKAGES.includes(name) && !REACT_NATIVE_PACKAGES.test(name),
  );
}
