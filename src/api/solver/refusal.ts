import type { EquationError, RefusalReason } from './types';

/** Unwinds exact arithmetic that cannot continue. `catchRefusal` turns it into a return value. */
export class RefusalException extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`equation refused: ${reason}`);
    this.reason = reason;
  }
}

export function catchRefusal<Result>(computeResult: () => Result): Result | EquationError {
  try {
    return computeResult();
  } catch (error) {
    if (!(error instanceof RefusalException)) throw error;
    return { status: 'invalid', reason: error.reason, position: 1 };
  }
}
