import { getBody, getUnit, type Body } from '../../api/catalog';
import type { DecimalSeparator } from '../../api/expression';
import { formatFullNumber, formatReferenceNumber } from '../../api/numbers';
import type { Property } from '../../components/layout/PropertyGrid';
import { findParentBody } from './bodyHierarchy';
import { formatRoundedNumber, HOURS_PER_DAY } from './formatBody';

/** A test keeps this equal to the date in the dataset's sources. */
export const MOON_COUNT_DATE = 'August 2026';

interface Measurement {
  label: string;
  value: number;
  unit?: string;
  caption?: string;
}

function countSignificantDigits(value: number): number {
  return value.toExponential().split('e')[0].replace('.', '').length;
}

function formatEarthRatio(
  body: Body,
  field: 'massKg' | 'radiusKm' | 'gravityMs2',
  separator: DecimalSeparator,
): string | undefined {
  if (body.id === 'earth') return undefined;
  const ratio = body[field] / getBody('earth')[field];
  return `${formatRoundedNumber(ratio, separator, countSignificantDigits(body[field]))} × Earth`;
}

function getOrbitalPeriod(
  { type, orbitalPeriodDays }: Body,
  separator: DecimalSeparator,
): Measurement | undefined {
  if (orbitalPeriodDays === null) return undefined;
  const yearsPerDay = getUnit('d').factorToBase / getUnit('yr').factorToBase;
  const [factor, unitName] = type === 'moon' ? [HOURS_PER_DAY, 'hour'] : [yearsPerDay, 'year'];
  const countText = formatRoundedNumber(orbitalPeriodDays * factor, separator);
  return {
    label: 'Orbital period',
    value: orbitalPeriodDays,
    unit: 'days',
    caption: `${countText} ${unitName}${countText === '1' ? '' : 's'}`,
  };
}

function getParentDistance(body: Body, separator: DecimalSeparator): Measurement | undefined {
  const parent = findParentBody(body);
  if (!parent || body.orbitRadiusKm === null) return undefined;
  return {
    label: `Distance from ${parent.name}`,
    value: body.orbitRadiusKm,
    unit: 'km',
    caption: `${formatRoundedNumber(body.orbitRadiusKm / parent.radiusKm, separator)} ${parent.name} radii`,
  };
}

function formatKilometres(distanceAU: number, separator: DecimalSeparator): string {
  const distanceKm = (distanceAU * getUnit('au').factorToBase) / getUnit('km').factorToBase;
  return distanceKm < 1e9
    ? `${formatRoundedNumber(distanceKm / 1e6, separator)} million km`
    : `${formatRoundedNumber(distanceKm / 1e9, separator)} billion km`;
}

/** A moon has its parent's mean distance from the Sun. */
function getSunDistance(body: Body, separator: DecimalSeparator): Measurement | undefined {
  const parent = findParentBody(body);
  if (!parent) return undefined;
  const distanceAU = body.meanDistanceAU ?? parent.meanDistanceAU;
  if (distanceAU === null) return undefined;
  return {
    label: 'Distance from the Sun',
    value: distanceAU,
    unit: 'AU',
    caption:
      body.type === 'moon' ? `Same as ${parent.name}` : formatKilometres(distanceAU, separator),
  };
}

function getMoonCount({ type, moonCount }: Body): Measurement | undefined {
  if (type === 'star' || type === 'moon') return undefined;
  return { label: 'Moons', value: moonCount, caption: `As of ${MOON_COUNT_DATE}` };
}

/** Leaves out the properties that do not apply to `body`. */
export function listBodyProperties(body: Body, separator: DecimalSeparator): Property[] {
  const measurements: (Measurement | undefined)[] = [
    {
      label: 'Mass',
      value: body.massKg,
      unit: 'kg',
      caption: formatEarthRatio(body, 'massKg', separator),
    },
    {
      label: 'Mean radius',
      value: body.radiusKm,
      unit: 'km',
      caption: formatEarthRatio(body, 'radiusKm', separator),
    },
    {
      label: 'Surface gravity',
      value: body.gravityMs2,
      unit: 'm/s²',
      caption: formatEarthRatio(body, 'gravityMs2', separator),
    },
    getOrbitalPeriod(body, separator),
    getParentDistance(body, separator),
    getSunDistance(body, separator),
    getMoonCount(body),
  ];
  return measurements
    .filter(measurement => measurement !== undefined)
    .map(({ label, value, unit, caption }) => ({
      label,
      text: [formatReferenceNumber(value, separator), unit].filter(Boolean).join(' '),
      caption,
      clipboardText: formatFullNumber(value, separator),
    }));
}
