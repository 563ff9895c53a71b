const MAX_RESULT_COUNT = 10;
/** A result that is superseded within this time was an intermediate state while typing. */
const INTERMEDIATE_RESULT_MS = 2000;

export interface RecentResult {
  /** The unknown and its formula: "Mass · Density". */
  title: string;
  /** The serialised inputs. They identify a result that is shown again in another unit. */
  inputsKey: string;
  roots: readonly number[];
  unitId: string;
}

/** The calculator's last results since launch, newest first. They are never stored. */
export interface RecentResults {
  listResults: () => readonly RecentResult[];
  addResult: (result: RecentResult) => void;
  clearResults: () => void;
}

export function createRecentResults(): RecentResults {
  let results: (RecentResult & { addedAtMs: number })[] = [];
  return {
    listResults: () => results,
    addResult: result => {
      const addedAtMs = Date.now();
      const retainedResults = results.filter(other => {
        const isIntermediate = addedAtMs - other.addedAtMs < INTERMEDIATE_RESULT_MS;
        return (
          other.title !== result.title || (other.inputsKey !== result.inputsKey && !isIntermediate)
        );
      });
      results = [{ ...result, addedAtMs }, ...retainedResults].slice(0, MAX_RESULT_COUNT);
    },
    clearResults: () => {
      results = [];
    },
  };
}
