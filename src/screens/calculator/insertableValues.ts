import { findUnit, listBodies, listConstants, type Body, type Quantity } from '../../api/catalog';
import type { SavedCalculation } from '../../api/storage';
import type { ListSection } from '../../components/layout/sections';
import type { RecentResult } from '../../components/providers/recentResults';

interface InsertableValue extends Quantity {
  key: string;
  title: string;
  inputs?: RecentResult['inputs'];
}

interface Candidate extends Pick<InsertableValue, 'title' | 'inputs'> {
  value: number | null;
  unitId: string | null;
}

function listBodyCandidates(body: Body): Candidate[] {
  return [
    { title: `${body.name} · mass`, value: body.massKg, unitId: 'kg' },
    { title: `${body.name} · radius`, value: body.radiusKm, unitId: 'km' },
    { title: `${body.name} · distance from the Sun`, value: body.meanDistanceAU, unitId: 'au' },
    { title: `${body.name} · orbit radius`, value: body.orbitRadiusKm, unitId: 'km' },
    { title: `${body.name} · surface gravity`, value: body.gravityMs2, unitId: 'm/s2' },
    { title: `${body.name} · orbital period`, value: body.orbitalPeriodDays, unitId: 'd' },
  ];
}

/** Lists, by source, every known value in the unit category `category`. */
export function listInsertableValues(
  category: string,
  recentResults: readonly RecentResult[],
  calculations: readonly SavedCalculation[],
): ListSection<InsertableValue>[] {
  function createSection(
    sectionTitle: string,
    candidates: Candidate[],
  ): ListSection<InsertableValue> {
    const items = candidates.flatMap(({ value, unitId, ...description }, index) =>
      value !== null && unitId !== null && findUnit(unitId)?.category === category
        ? [{ ...description, key: String(index), value, unitId }]
        : [],
    );
    return { title: sectionTitle, items };
  }
  function listConstantCandidates(isCommon: boolean): Candidate[] {
    return listConstants()
      .filter(constant => constant.isCommon === isCommon)
      .map(({ name, value, unitId }) => ({ title: name, value, unitId }));
  }

  return [
    createSection(
      'Your results',
      recentResults.flatMap(({ roots, ...result }) => roots.map(value => ({ ...result, value }))),
    ),
    createSection(
      'Saved calculations',
      calculations.flatMap(({ title, results, resultUnitId }) =>
        results.map(value => ({ title, value, unitId: resultUnitId })),
      ),
    ),
    createSection('Constants', listConstantCandidates(true)),
    createSection('Solar System', listBodies().flatMap(listBodyCandidates)),
    createSection('More constants', listConstantCandidates(false)),
  ];
}
