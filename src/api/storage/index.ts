export type { WriteResult } from './changes';
export { MAX_CALCULATIONS, MAX_PLOTS, MAX_RECENT_ITEMS, MAX_SOLVER_ENTRIES } from './collections';
export type { DeletableCollectionName } from './collections';
export { DEFAULT_SETTINGS, MAX_SIG_FIGS, MIN_SIG_FIGS, PLOT_COLOURS } from './records';
export type {
  CalculationDraft,
  Favourite,
  Plot,
  PlotColour,
  PlotDraft,
  RecentItem,
  SavedCalculation,
  Settings,
  SolverEntry,
  SolverEntryDraft,
} from './records';
export type { Repository } from './repository';
export { createStore } from './store';
export type { DeleteResult, Store, UserData } from './store';
export { MAX_TITLE_LENGTH, validateTitle } from './title';
