import { getFormula } from '../src/api/catalog';
import { createStore, type CalculationDraft, type Repository } from '../src/api/storage';

function createExampleCalculation(title: string, formulaId: string): CalculationDraft {
  const { defaultSolveFor, example } = getFormula(formulaId);
  const { value, unitId } = example.answer;
  return {
    title,
    formulaId,
    solveFor: defaultSolveFor,
    inputs: example.inputs,
    result: value,
    results: [value],
    resultUnitId: unitId,
  };
}

/** Replaces the contents of `repository` with records of every kind. */
export async function writeSampleData(repository: Repository): Promise<void> {
  await repository.clear();
  const store = createStore(repository);
  await store.load();
  const plotDefaults = { decimalSeparator: '.', xMin: 0, samples: 400 } as const;

  await Promise.all([
    store.addCalculation(createExampleCalculation('Green laser', 'photon-energy-from-wavelength')),
    store.addCalculation(createExampleCalculation('LED resistor', 'ohms-law')),
    store.addCalculation(
      createExampleCalculation('Kettle on the camping stove', 'specific-heat-capacity'),
    ),
    store.addCalculation(
      createExampleCalculation('Problem set 3, question 2', 'newtons-second-law'),
    ),
    ...['time-dilation', 'snells-law', 'newtons-second-law'].map(id =>
      store.addFavourite('formula', id),
    ),
    ...['h', 'c'].map(id => store.addFavourite('constant', id)),
    store.addRecentItem('body', 'mars'),
    store.addRecentItem('constant', 'G'),
    store.addRecentItem('element', 'Fe'),
    ...['ideal-gas-law', 'kinetic-energy'].map(id => store.addRecentItem('formula', id)),
    store.addPlot({
      ...plotDefaults,
      title: 'Thrown ball',
      expression: '20x − 4.9x^2',
      xMax: 4,
      colour: 'teal',
    }),
    store.addPlot({
      ...plotDefaults,
      title: 'One cycle',
      expression: 'sin(x)',
      xMax: 6.283,
      colour: 'blue',
    }),
    store.addPlot({
      ...plotDefaults,
      title: 'Damped wave',
      expression: 'exp(-x/5) sin(3x)',
      xMax: 10,
      colour: 'pink',
    }),
    store.addSolverEntry({
      mode: 'system',
      input: '2x + 3y = 12\nx − y = 1',
      decimalSeparator: '.',
      resultText: 'x = 3, y = 2',
    }),
    store.addSolverEntry({
      mode: 'algebraic',
      input: 'x^2 + 1 = 0',
      decimalSeparator: '.',
      resultText: 'x = 0 ± 1i',
    }),
  ]);
}
