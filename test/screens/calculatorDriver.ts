import { fillFields, openTool, pressButton, renderApp, selectRadio, typeQuery } from './appDriver';

/** Opens Newton's second law on a fresh install, solves for acceleration and types `textsByLabel`. */
export async function openAccelerationForm(textsByLabel, serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await openTool('Calculator');
  await selectRadio('Solve for acceleration');
  await fillFields(textsByLabel);
  return services;
}

export async function chooseFormula(name) {
  await pressButton('Change formula');
  await typeQuery(name);
  await pressButton(new RegExp(`^${name}:`));
}
