import {
  findConstant,
  findUnit,
  getUnit,
  listFormulas,
  listUnitsInCategory,
} from '../../../src/api/catalog';
import { listDuplicates } from './assertionHelpers';
import { collectFaults, listDifferences, listEquationSymbols } from './formulaFaults';

function collectVariablesWhere(predicate) {
  return collectFaults(formula =>
    formula.variables.filter(variable => predicate(variable, formula)).map(({ symbol }) => symbol),
  );
}

function listVariableSymbols(formula) {
  return formula.variables.map(variable => variable.symbol);
}

function getExampleQuantity({ example, defaultSolveFor }, symbol) {
  return symbol === defaultSolveFor ? example.answer : example.inputs[symbol];
}

function isOutOfBounds({ min, max }, value) {
  return value < (min ?? -Infinity) || value > (max ?? Infinity);
}

describe('uniqueness', () => {
  test.each(['id', 'name'])('no two formulas share a %s', field => {
    expect(listDuplicates(listFormulas().map(formula => formula[field]))).toEqual([]);
  });

  test.each(['symbol', 'meaning'])('no two variables of a formula share a %s', field => {
    expect(
      collectFaults(({ variables }) => listDuplicates(variables.map(variable => variable[field]))),
    ).toEqual([]);
  });

  test.each(['keywords', 'relatedConstantIds'])('no formula repeats an entry of %s', field => {
    expect(collectFaults(formula => listDuplicates(formula[field]))).toEqual([]);
  });
});

describe('symbols', () => {
  test('every variable occurs in the expression', () => {
    expect(
      collectVariablesWhere(
        ({ symbol }, { expression }) => !listEquationSymbols(expression).includes(symbol),
      ),
    ).toEqual([]);
  });

  test('every other symbol is a related constant', () => {
    const undeclaredSymbols = collectFaults(formula => {
      const declaredSymbols = [...listVariableSymbols(formula), ...formula.relatedConstantIds];
      return listEquationSymbols(formula.expression).filter(
        symbol => !declaredSymbols.includes(symbol),
      );
    });
    expect(undeclaredSymbols).toEqual([]);
  });

  test('every related constant exists', () => {
    expect(
      collectFaults(formula => formula.relatedConstantIds.filter(id => !findConstant(id))),
    ).toEqual([]);
  });

  test('numericExpression has the symbols of expression', () => {
    const differences = collectFaults(({ expression, numericExpression = expression }) =>
      listDifferences(listEquationSymbols(numericExpression), listEquationSymbols(expression)),
    );
    expect(differences).toEqual([]);
  });
});

describe('variables', () => {
  test('siUnit is the base unit of its category', () => {
    expect(
      collectVariablesWhere(
        ({ siUnit }) => listUnitsInCategory(getUnit(siUnit).category)[0].id !== siUnit,
      ),
    ).toEqual([]);
  });

  test('allowedUnits are in the category of siUnit', () => {
    const mismatchedVariables = collectVariablesWhere(({ siUnit, allowedUnits }) =>
      allowedUnits.some(unitId => findUnit(unitId)?.category !== getUnit(siUnit).category),
    );
    expect(mismatchedVariables).toEqual([]);
  });

  test.each(['siUnit', 'defaultUnitId'])('allowedUnits include %s', field => {
    expect(
      collectVariablesWhere(
        variable => field in variable && !variable.allowedUnits.includes(variable[field]),
      ),
    ).toEqual([]);
  });

  test('a change in temperature has no unit with an offset', () => {
    expect(
      collectVariablesWhere(({ symbol, siUnit }) => symbol.startsWith('Delta_') && siUnit === 'K'),
    ).toEqual([]);
  });

  test('min is below max', () => {
    expect(collectVariablesWhere(({ min, max }) => (min ?? -Infinity) >= max)).toEqual([]);
  });

  test('defaultValue is within the bounds', () => {
    expect(
      collectVariablesWhere(variable => isOutOfBounds(variable, variable.defaultValue)),
    ).toEqual([]);
  });
});

describe('examples', () => {
  test('the inputs and defaultSolveFor name each variable once', () => {
    const differences = collectFaults(formula => {
      const symbols = [...Object.keys(formula.example.inputs), formula.defaultSolveFor];
      return [
        ...listDifferences(symbols, listVariableSymbols(formula)),
        ...listDuplicates(symbols),
      ];
    });
    expect(differences).toEqual([]);
  });

  test('each quantity is in an allowed unit', () => {
    expect(
      collectVariablesWhere(
        ({ symbol, allowedUnits }, formula) =>
          !allowedUnits.includes(getExampleQuantity(formula, symbol).unitId),
      ),
    ).toEqual([]);
  });

  test('each quantity is within the bounds', () => {
    const outOfBoundsVariables = collectVariablesWhere((variable, formula) => {
      const { value, unitId } = getExampleQuantity(formula, variable.symbol);
      const { factorToBase, offsetToBase } = getUnit(unitId);
      return isOutOfBounds(variable, value * factorToBase + offsetToBase);
    });
    expect(outOfBoundsVariables).toEqual([]);
  });
});

test('text that users see has no raw symbol or LaTeX', () => {
  const rawTexts = collectFaults(({ name, explanation, variables }) =>
    [name, explanation, ...variables.map(variable => variable.meaning)].filter(text =>
      /[_^*\\{}$]/.test(text),
    ),
  );
  expect(rawTexts).toEqual([]);
});
