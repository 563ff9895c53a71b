// The rounded figures of captions. A property's main value keeps its source's digits.
import type { Body } from '../../api/catalog';
import type { DecimalSeparator } from '../../api/expression';
import { formatReferenceNumber } from '../../api/numbers';
import { describeBody } from '../../components/catalog/describeBody';

const CAPTION_SIG_FIGS = 3;
const MIN_PLAIN_VALUE = 1e-4;
const MAX_DAYS_SHOWN_AS_HOURS = 2;
export const HOURS_PER_DAY = 24;

/** Rounds to `CAPTION_SIG_FIGS`, or to `sourceSigFigs` if that is smaller. */
export function formatRoundedNumber(
  value: number,
  separator: DecimalSeparator,
  sourceSigFigs = Infinity,
): string {
  const digits = value.toExponential(Math.min(sourceSigFigs, CAPTION_SIG_FIGS) - 1);
  return formatReferenceNumber(value < MIN_PLAIN_VALUE ? digits : Number(digits), separator);
}

function formatMoonCount(moonCount: number): string {
  if (moonCount === 0) return 'no moons';
  return moonCount === 1 ? '1 moon' : `${moonCount} moons`;
}

/** "1.52 AU · 2 moons", or for a moon "7.65-hour orbit" */
export function formatBodySummary(body: Body, separator: DecimalSeparator): string {
  const { meanDistanceAU, orbitalPeriodDays, moonCount } = body;
  if (orbitalPeriodDays === null) return describeBody(body);
  if (meanDistanceAU !== null)
    return `${formatRoundedNumber(meanDistanceAU, separator)} AU · ${formatMoonCount(moonCount)}`;
  return orbitalPeriodDays < MAX_DAYS_SHOWN_AS_HOURS
    ? `${formatRoundedNumber(orbitalPeriodDays * HOURS_PER_DAY, separator)}-hour orbit`
    : `${formatRoundedNumber(orbitalPeriodDays, separator)}-day orbit`;
}
