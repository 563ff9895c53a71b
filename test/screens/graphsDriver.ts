import { createPlotDraft } from '../fixtures/records';
import {
  createSeededRepository,
  fillFields,
  openTool,
  pressButton,
  readUserData,
  renderApp,
} from './appDriver';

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

/** Stores `createPlotDraft(plotOverrides)` and opens it in the editor. */
export async function openStoredPlot(plotOverrides = {}, serviceOverrides = {}, settings = {}) {
  const plot = createPlotDraft(plotOverrides);
  const services = await openGraphs([plot], serviceOverrides, settings);
  await pressButton(`Actions for ${plot.title}`);
  await pressButton('Edit');
  return services;
}

export async function readPlots({ repository }) {
  return (await readUserData(repository)).plots;
}
