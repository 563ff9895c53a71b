import {
  createSeededRepository,
  fillFields,
  getWebView,
  openTool,
  pressButton,
  readUserData,
  renderApp,
} from './appDriver';

export const SINE_PLOT = {
  title: 'One cycle',
  expression: 'sin(x)',
  decimalSeparator: '.',
  xMin: 0,
  xMax: 6.283,
  samples: 400,
  colour: 'blue',
};

export async function openGraphs(plots, serviceOverrides = {}, settings = {}) {
  const repository = await createSeededRepository(store =>
    Promise.all([store.updateSettings(settings), ...plots.map(store.addPlot)]),
  );
  const services = await renderApp({ repository, ...serviceOverrides });
  await openTool('Graphs');
  return services;
}

export async function openNewPlot(textsByLabel, serviceOverrides = {}) {
  const services = await openGraphs([], serviceOverrides);
  await pressButton('Add');
  await fillFields(textsByLabel);
  return services;
}

/** Stores SINE_PLOT with `plotOverrides` and opens it in the editor. */
export async function openStoredPlot(plotOverrides = {}, serviceOverrides = {}, settings = {}) {
  const plot = { ...SINE_PLOT, ...plotOverrides };
  const services = await openGraphs([plot], serviceOverrides, settings);
  await pressButton(`Actions for ${plot.title}`);
  await pressButton('Edit');
  return services;
}

export async function readPlots({ repository }) {
  return (await readUserData(repository)).plots;
}

/** Returns the last message that the app posted to the chart page. */
export function getChartData() {
  return getWebView().props.postedMessages.at(-1);
}
