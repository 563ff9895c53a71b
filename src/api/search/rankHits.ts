import type { ItemKind } from '../catalog';
import type { Hit } from './searchWords';

const MIN_FRACTION_OF_BEST_SCORE = 0.12;
const MIN_FRACTION_OF_KIND_SCORE = 0.3;
const LEADING_HIT_COUNT = 5;

/**
 * Sorts `hits`, best first, and drops those far below the best one. After the first
 * `LEADING_HIT_COUNT` of its kind, a hit must also match the whole query and score near the best
 * of its kind.
 */
export function rankHits(hits: readonly Hit[]): Hit[] {
  const bestScore = hits.reduce((best, { score }) => (score > best ? score : best), 0);
  const rankedHits = hits
    .filter(({ score }) => score >= MIN_FRACTION_OF_BEST_SCORE * bestScore)
    .sort((first, second) => second.score - first.score || first.entry.id - second.entry.id);
  const statisticsByKind = new Map<ItemKind, { bestScore: number; hitCount: number }>();
  return rankedHits.filter(({ entry, score, isComplete }) => {
    const statistics = statisticsByKind.get(entry.reference.kind) ?? {
      bestScore: score,
      hitCount: 0,
    };
    statistics.hitCount += 1;
    statisticsByKind.set(entry.reference.kind, statistics);
    if (statistics.hitCount <= LEADING_HIT_COUNT) return true;
    return isComplete && score >= MIN_FRACTION_OF_KIND_SCORE * statistics.bestScore;
  });
}
