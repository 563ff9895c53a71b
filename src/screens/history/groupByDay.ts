import type { SavedCalculation } from '../../api/storage';
import { groupIntoSections, type ListSection } from '../../components/layout/sections';

const MS_PER_DAY = 86_400_000;

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** Returns the number of days from the epoch to the local calendar day of `date`. */
function getDayIndex(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

function formatDayTitle(date: Date, now: Date): string {
  const elapsedDayCount = getDayIndex(now) - getDayIndex(date);
  if (elapsedDayCount === 0) return 'Today';
  return elapsedDayCount === 1 ? 'Yesterday' : dateFormat.format(date);
}

export function groupByDay(
  calculations: readonly SavedCalculation[],
  now: Date,
): ListSection<SavedCalculation>[] {
  // Intl is slow on Hermes, so only one date per section is formatted.
  const days = groupIntoSections(calculations, ({ createdAt }) =>
    String(getDayIndex(new Date(createdAt))),
  );
  return days.map(({ items }) => ({
    title: formatDayTitle(new Date(items[0].createdAt), now),
    items,
  }));
}
