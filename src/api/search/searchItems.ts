import {
  type Body,
  type ChemicalElement,
  type Constant,
  type Formula,
  generateFormulas,
  getVariable,
  type GreekLetter,
  type ItemReference,
  listBodies,
  listConstants,
  listElements,
  listGreekLetters,
  listUnits,
  type Unit,
} from '../catalog';

/** The searchable text of a catalogue record. */
export interface SearchItem {
  reference: ItemReference;
  name: string;
  keywords: readonly string[];
  /** The quantities that it involves. */
  details?: readonly string[];
  /** Text that only supports a match in the other fields. */
  context?: readonly string[];
  symbols?: readonly string[];
  equations?: readonly string[];
  /** Multiplies the score, which orders the records that share a name or a symbol. */
  boost: number;
}

const BOOSTS = {
  commonFormula: 1.2,
  greekLetter: 1.1,
  commonConstant: 1.05,
  body: 1.02,
  element: 1.01,
  formula: 1,
  baseUnit: 0.8,
  unit: 0.75,
  otherConstant: 0.65,
};

/** Constants that only restate a unit, and so rank below it. */
const UNIT_CONSTANT_IDS = ['eV', 'r_AU', 'd_ly', 'd_pc'];
/** A constant's keyword up to this length is another symbol for it, such as "k" for k_B. */
const MAX_SYMBOL_KEYWORD_LENGTH = 2;

function describeFormula(formula: Formula): SearchItem {
  const equationKeywords = formula.keywords.filter(keyword => keyword.includes('='));
  const wordKeywords = formula.keywords.filter(keyword => !equationKeywords.includes(keyword));
  return {
    reference: { kind: 'formula', id: formula.id },
    name: formula.name,
    keywords: [...wordKeywords, getVariable(formula, formula.defaultSolveFor).meaning],
    details: formula.variables.map(({ meaning, symbol }) => `${meaning} ${symbol}`),
    context: [formula.topic, formula.subtopic, formula.explanation],
    equations: [formula.expression, ...equationKeywords],
    boost: formula.isCommon ? BOOSTS.commonFormula : BOOSTS.formula,
  };
}

function describeConstant({ id, name, symbol, isCommon, keywords = [] }: Constant): SearchItem {
  const symbolKeywords = keywords.filter(keyword => keyword.length <= MAX_SYMBOL_KEYWORD_LENGTH);
  const isPreferred = isCommon && !UNIT_CONSTANT_IDS.includes(id);
  return {
    reference: { kind: 'constant', id },
    name,
    keywords,
    context: isCommon ? ['constant value'] : [],
    symbols: [symbol, id, ...symbolKeywords],
    boost: isPreferred ? BOOSTS.commonConstant : BOOSTS.otherConstant,
  };
}

function describeElement(element: ChemicalElement): SearchItem {
  return {
    reference: { kind: 'element', id: element.symbol },
    name: element.name,
    keywords: [element.category, ...(element.keywords ?? [])],
    context: ['element', String(element.atomicNumber)],
    symbols: [element.symbol, String(element.atomicNumber)],
    boost: BOOSTS.element,
  };
}

function describeBody({ id, name, type, parentId }: Body): SearchItem {
  const keywordsByType = {
    star: 'star',
    planet: 'planet',
    dwarf: 'dwarf planet',
    moon: `moon of ${parentId}`,
  };
  return {
    reference: { kind: 'body', id },
    name,
    keywords: [keywordsByType[type]],
    context: ['solar system'],
    boost: BOOSTS.body,
  };
}

function describeGreekLetter({ id, name, upper, lower, uses }: GreekLetter): SearchItem {
  return {
    reference: { kind: 'greek-letter', id },
    name,
    keywords: [],
    details: uses,
    context: ['greek alphabet letter symbol'],
    symbols: [upper, lower],
    boost: BOOSTS.greekLetter,
  };
}

function describeUnit({ id, name, label, category, factorToBase }: Unit): SearchItem {
  const [shortName, ...qualifiers] = name.split(' (');
  return {
    reference: { kind: 'unit', id },
    name: shortName,
    keywords: qualifiers,
    context: ['convert unit', category],
    symbols: [label, id],
    boost: factorToBase === 1 ? BOOSTS.baseUnit : BOOSTS.unit,
  };
}

/** Yields every record of the catalogue. Each dataset loads when the iteration reaches it. */
export function* generateSearchItems(): Generator<SearchItem, void> {
  for (const letter of listGreekLetters()) yield describeGreekLetter(letter);
  for (const body of listBodies()) yield describeBody(body);
  for (const element of listElements()) yield describeElement(element);
  for (const unit of listUnits()) yield describeUnit(unit);
  for (const constant of listConstants()) yield describeConstant(constant);
  for (const formula of generateFormulas()) yield describeFormula(formula);
}
