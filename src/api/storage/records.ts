import * as v from 'valibot';
import { ITEM_KINDS } from '../catalog';
import { validateTitle } from './title';

export const PLOT_COLOURS = ['blue', 'pink', 'teal', 'orange', 'violet', 'green'] as const;
export const MIN_SIG_FIGS = 3;
export const MAX_SIG_FIGS = 10;

const idSchema = v.pipe(v.string(), v.nonEmpty());
// JSON.stringify writes NaN and Infinity as null, so they would not survive a restart.
const finiteNumberSchema = v.pipe(v.number(), v.finite());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const decimalSeparatorSchema = v.picklist(['.', ',']);
const titleSchema = v.pipe(
  v.string(),
  v.check(title => validateTitle(title).status === 'ok'),
);

export const favouriteSchema = v.object({
  id: idSchema,
  kind: v.picklist(['formula', 'constant']),
  refId: idSchema,
  createdAt: timestampSchema,
});

export const savedCalculationSchema = v.object({
  id: idSchema,
  title: titleSchema,
  formulaId: idSchema,
  solveFor: idSchema,
  inputs: v.record(v.string(), v.object({ value: finiteNumberSchema, unitId: idSchema })),
  /** The first of `results`. */
  result: finiteNumberSchema,
  /** Every root, in the unit `resultUnitId`. */
  results: v.pipe(v.array(finiteNumberSchema), v.nonEmpty()),
  resultUnitId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const plotSchema = v.object({
  id: idSchema,
  title: titleSchema,
  expression: v.string(),
  /** The device's separator when `expression` was typed. Parse `expression` with this one. */
  decimalSeparator: decimalSeparatorSchema,
  xMin: finiteNumberSchema,
  xMax: finiteNumberSchema,
  samples: v.pipe(v.number(), v.integer()),
  colour: v.picklist(PLOT_COLOURS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const solverEntrySchema = v.object({
  id: idSchema,
  mode: v.picklist(['algebraic', 'system']),
  /** One equation, or the equations of a system joined by newlines. */
  input: v.string(),
  /** The device's separator when `input` was typed. Parse `input` with this one. */
  decimalSeparator: decimalSeparatorSchema,
  /** Set for an equation whose roots were searched for in a range. */
  searchRange: v.optional(v.object({ min: finiteNumberSchema, max: finiteNumberSchema })),
  resultText: v.string(),
  createdAt: timestampSchema,
});

export const recentItemSchema = v.object({
  kind: v.picklist(ITEM_KINDS),
  refId: idSchema,
  openedAt: timestampSchema,
});

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  sigFigs: v.pipe(v.number(), v.integer(), v.minValue(MIN_SIG_FIGS), v.maxValue(MAX_SIG_FIGS)),
  lastConverterCategory: idSchema,
  lastFormulaId: v.nullable(idSchema),
});

export type Favourite = v.InferOutput<typeof favouriteSchema>;
export type SavedCalculation = v.InferOutput<typeof savedCalculationSchema>;
export type Plot = v.InferOutput<typeof plotSchema>;
export type SolverEntry = v.InferOutput<typeof solverEntrySchema>;
export type RecentItem = v.InferOutput<typeof recentItemSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

/** A record without the fields that the store assigns. */
type Draft<Item> = Omit<Item, 'id' | 'createdAt' | 'updatedAt'>;

export type CalculationDraft = Draft<SavedCalculation>;
export type PlotDraft = Draft<Plot>;
export type SolverEntryDraft = Draft<SolverEntry>;
export type PlotColour = Plot['colour'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  sigFigs: 6,
  lastConverterCategory: 'energy',
  lastFormulaId: null,
};
