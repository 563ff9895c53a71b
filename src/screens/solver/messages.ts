import { printSymbolText, type DecimalSeparator, type ParseError } from '../../api/expression';
import {
  MAX_DEGREE,
  MAX_SYSTEM_SIZE,
  type EquationError,
  type EquationResult,
  type SystemResult,
} from '../../api/solver';

export interface NoticeText {
  title: string;
  body: string;
}

export const RANGE_ERROR = 'The range must end after it starts';
const OUT_OF_RANGE_MESSAGE = 'A solution is too large or too close to zero to calculate';

export const NO_SOLUTION_NOTICES: Record<
  Extract<EquationResult, { status: 'no-solution' }>['reason'],
  NoticeText
> = {
  'no-root': {
    title: 'This equation has no solution',
    body: 'No value makes the two sides equal.',
  },
  'no-real-root': {
    title: 'No real solution was found',
    body: 'No real number up to 10³⁰⁸ in size makes the two sides equal.',
  },
  'only-poles': {
    title: 'This equation has no solution',
    body: 'Every value that might fit makes a denominator zero.',
  },
  undefined: {
    title: 'This equation is undefined',
    body: 'It divides by zero, or a part of it has no real value.',
  },
};

export const IDENTITY_NOTICE: NoticeText = {
  title: 'True for every value',
  body: 'The two sides are equal wherever both are defined.',
};

export function describeEmptyRange(rangeText: string): NoticeText {
  return {
    title: `No solution ${rangeText}`,
    body: 'Only this range was searched. Widen it to look further.',
  };
}

const SINGULAR_SYSTEM_CAUSES = {
  inconsistent: 'The equations contradict each other, so no values fit.',
  dependent: 'The equations are not independent, so infinitely many values fit.',
  'too-few-equations': 'There are fewer equations than unknowns, so infinitely many values fit.',
};

export function describeSingularSystem(reason: keyof typeof SINGULAR_SYSTEM_CAUSES): NoticeText {
  return { title: 'This system has no unique solution', body: SINGULAR_SYSTEM_CAUSES[reason] };
}

export function describeUnlistedRoots({
  isTruncated,
  isSearchIncomplete,
}: Extract<EquationResult, { status: 'solved' }>): string | undefined {
  if (isTruncated) return 'There are more roots than are listed here.';
  return isSearchIncomplete ? 'The search stopped early, so there may be more roots.' : undefined;
}

function formatUnknowns(unknowns: readonly string[]): string {
  return unknowns.map(printSymbolText).join(', ');
}

export function describeEquationError(
  error: Exclude<EquationError, ParseError>,
  label: string,
): string {
  switch (error.reason) {
    case 'no-unknown':
      return 'Include an unknown, such as x. Both e and π are constants';
    case 'too-many-unknowns':
      return `This has ${error.unknowns.length} unknowns (${formatUnknowns(error.unknowns)}). Keep one, or switch to System`;
    case 'not-linear':
      return `${label} isn’t linear. An unknown can only be multiplied or divided by a number`;
    case 'undefined':
      return 'This divides by zero, or a part of it has no real value';
    case 'degree-too-high':
      return `The highest power that can be solved is ${MAX_DEGREE}`;
    case 'angle-too-large':
      return 'An angle here is too large to give an accurate answer';
    case 'search-truncated':
      return 'This equation changes too quickly to search for its roots';
    case 'too-many-digits':
      return 'These numbers are too extreme to solve exactly';
    case 'result-out-of-range':
      return OUT_OF_RANGE_MESSAGE;
  }
}

export function describeSystemError(error: Extract<SystemResult, { status: 'invalid' }>): string {
  switch (error.reason) {
    case 'invalid-equation':
      return `Check equation ${error.errors.findIndex(Boolean) + 1}`;
    case 'too-many-unknowns':
      return `Use up to ${MAX_SYSTEM_SIZE} unknowns. This has ${error.unknowns.length}: ${formatUnknowns(error.unknowns)}`;
    case 'too-many-equations':
      return `Use up to ${MAX_SYSTEM_SIZE} equations`;
    case 'no-unknown':
      return 'Include unknowns, such as x and y';
    case 'result-out-of-range':
      return OUT_OF_RANGE_MESSAGE;
  }
}

export function getListSeparator(decimalSeparator: DecimalSeparator): string {
  return decimalSeparator === ',' ? '; ' : ', ';
}
