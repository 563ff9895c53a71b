import versionRecords from './data/data-versions.json';
import { requireRecord } from './requireRecord';

export interface DataVersion {
  dataset: 'formulas' | 'constants' | 'units' | 'elements' | 'bodies' | 'greek-letters';
  title: string;
  /** The edition as users see it, such as "CODATA 2022". */
  version: string;
  year: number;
  /** An ISO 8601 date. */
  bundledAt: string;
  /** One credit per source, as users see it. */
  sources: readonly string[];
}

const dataVersions = versionRecords as readonly DataVersion[];

export function listDataVersions(): readonly DataVersion[] {
  return dataVersions;
}

export function getDataVersion(dataset: DataVersion['dataset']): DataVersion {
  const dataVersion = dataVersions.find(candidate => candidate.dataset === dataset);
  return requireRecord(dataVersion, 'dataset', dataset);
}
