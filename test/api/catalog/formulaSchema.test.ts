import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { listFormulas, TOPICS } from '../../../src/api/catalog';

const FORMULA_DIRECTORY = path.join(__dirname, '../../../src/api/catalog/data/formulas');

const textSchema = v.pipe(v.string(), v.regex(/^\S+( \S+)*$/));
const numberSchema = v.pipe(v.number(), v.finite());
const symbolSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z]+(_[A-Za-z0-9]+)*$/),
  v.notValues(['e', 'pi']),
);
const equationSchema = v.pipe(textSchema, v.regex(/^[^=]+ = [^=]+$/));
const quantitySchema = v.strictObject({ value: numberSchema, unitId: textSchema });

const variableSchema = v.strictObject({
  symbol: symbolSchema,
  meaning: v.pipe(textSchema, v.maxLength(40)),
  siUnit: textSchema,
  allowedUnits: v.optional(v.array(textSchema)),
  min: v.nullable(numberSchema),
  max: v.optional(numberSchema),
  isInteger: v.optional(v.literal(true)),
  defaultValue: v.optional(numberSchema),
  defaultUnitId: v.optional(textSchema),
});

const formulaSchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/)),
  name: textSchema,
  expression: equationSchema,
  numericExpression: v.optional(equationSchema),
  displayLatex: textSchema,
  explanation: v.pipe(textSchema, v.endsWith('.')),
  isCommon: v.optional(v.literal(true)),
  keywords: v.pipe(v.array(v.pipe(textSchema, v.regex(/^[^A-Z]+$/))), v.minLength(6)),
  variables: v.pipe(v.array(variableSchema), v.minLength(2)),
  relatedConstantIds: v.array(textSchema),
  defaultSolveFor: symbolSchema,
  example: v.strictObject({
    inputs: v.record(symbolSchema, quantitySchema),
    answer: quantitySchema,
  }),
});

const fileSchema = v.strictObject({
  topic: v.picklist(TOPICS),
  subtopic: textSchema,
  formulas: v.pipe(v.array(formulaSchema), v.nonEmpty()),
});

const filePaths = readdirSync(FORMULA_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  filePath => filePath.endsWith('.json'),
);

describe.each(filePaths)('%s', filePath => {
  const file = JSON.parse(readFileSync(path.join(FORMULA_DIRECTORY, filePath), 'utf8'));

  test('matches the schema', () => {
    const { issues = [] } = v.safeParse(fileSchema, file);
    expect(issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
  });

  test('is in the directory of its topic', () => {
    expect(path.dirname(filePath)).toBe(file.topic);
  });

  test('is loaded as one subtopic', () => {
    const loadedFormulas = listFormulas().filter(formula => formula.subtopic === file.subtopic);
    expect(loadedFormulas).toHaveLength(file.formulas.length);
  });
});
