/** `inputs` maps a symbol to a value and a unit id, as in `{ m: '2 kg' }`. */
export function createRequest(solveFor, resultUnitId, inputs) {
  const quantities = Object.entries(inputs).map(([symbol, text]) => {
    const [value, unitId] = text.split(' ');
    return [symbol, { value: Number(value), unitId }];
  });
  return { solveFor, resultUnitId, inputs: Object.fromEntries(quantities) };
}
