/**
 * Rounding an irrational coefficient splits a repeated root into a cluster of simple ones. The
 * distance that a root moves under the perturbation is its uncertainty, and roots that are closer
 * together than their uncertainties are one root.
 */
import type { Variants } from '../exact/perturbation';
import type { Root } from '../types';

export interface UncertainRoot extends Root {
  realError: number;
  imaginaryError: number;
}

/**
 * The m roots of a cluster of radius r are 2πr/m apart, and a perturbation of 8 times the rounding
 * error moves each by at least r·ln(8)/m.
 */
const OVERLAP_FACTOR = 2;

function getDistance(left: Root, right: Root): number {
  return Math.hypot(left.real - right.real, left.imaginary - right.imaginary);
}

function getUncertainty({ realError, imaginaryError }: UncertainRoot): number {
  return Math.hypot(realError, imaginaryError);
}

export function isSameRoot(left: UncertainRoot, right: UncertainRoot): boolean {
  const tolerance = OVERLAP_FACTOR * (getUncertainty(left) + getUncertainty(right));
  return getDistance(left, right) <= tolerance;
}

function estimateErrors(root: Root, perturbedRoots: readonly Root[]): UncertainRoot {
  const distances = perturbedRoots.map(perturbedRoot => getDistance(root, perturbedRoot));
  const nearest = perturbedRoots[distances.indexOf(Math.min(...distances))];
  return {
    ...root,
    realError: Math.abs(nearest.real - root.real),
    imaginaryError: Math.abs(nearest.imaginary - root.imaginary),
  };
}

/** The mean of one part of the roots, which is 0 if it does not exceed `error`. */
function averagePart(cluster: readonly Root[], part: 'real' | 'imaginary', error: number): number {
  // Summing in order of magnitude gives conjugate clusters exactly conjugate means.
  const values = cluster
    .flatMap(root => new Array<number>(root.multiplicity).fill(root[part]))
    .sort((left, right) => Math.abs(left) - Math.abs(right));
  const offsetSum = values.reduce((sum, value) => sum + (value - values[0]), 0);
  const mean = values[0] + offsetSum / values.length;
  return Math.abs(mean) <= error ? 0 : mean;
}

/** The centroid of a cluster is as accurate as a simple root. */
function mergeCluster(cluster: readonly UncertainRoot[]): UncertainRoot {
  const realError = Math.max(...cluster.map(root => root.realError));
  const imaginaryError = Math.max(...cluster.map(root => root.imaginaryError));
  return {
    real: averagePart(cluster, 'real', realError),
    imaginary: averagePart(cluster, 'imaginary', imaginaryError),
    multiplicity: cluster.reduce((sum, root) => sum + root.multiplicity, 0),
    realError,
    imaginaryError,
  };
}

/** Merges the `nominal` roots that cannot be told apart. */
export function mergeRootClusters({ nominal, perturbed }: Variants<Root[]>): UncertainRoot[] {
  let clusters: UncertainRoot[][] = [];
  for (const nominalRoot of nominal) {
    const root = estimateErrors(nominalRoot, perturbed);
    const overlapping = clusters.filter(cluster => cluster.some(other => isSameRoot(root, other)));
    const disjoint = clusters.filter(cluster => !overlapping.includes(cluster));
    clusters = [...disjoint, [root, ...overlapping.flat()]];
  }
  return clusters.map(mergeCluster);
}
