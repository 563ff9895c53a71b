const UNIT_CHARACTER_LATEX: Record<string, string> = {
  ' ': '\\ ',
  '%': '\\%',
  '·': '{\\cdot}',
  '°': '{}^{\\circ}',
  '′': "{}'",
  '″': "{}''",
  µ: '{\\mu}',
  Ω: '{\\Omega}',
  Å: '\\mathring{A}',
  '⊕': '_{\\oplus}',
  '☉': '_{\\odot}',
};

/** Prints a unit label, such as `m/s²`, in upright type. */
export function printUnitLatex(unitText: string): string {
  const latex = unitText
    .replace(/[^\w/]/g, character => UNIT_CHARACTER_LATEX[character] ?? character)
    .replace(/[⁻⁰¹²³⁴-⁹]+/g, script => `^{${script.normalize('NFKC').replace('−', '-')}}`)
    .replace(/[₀-ₜ]/g, script => `_${script.normalize('NFKC')}`);
  return `\\mathrm{${latex}}`;
}
