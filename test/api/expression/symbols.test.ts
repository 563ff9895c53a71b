import {
  formatSymbol,
  printSymbolLatex,
  printSymbolText,
  splitSymbolMarkup,
} from '../../../src/api/expression';

describe.each([
  ['theta_1', 'θ_{1}', '\\theta_1', 'θ₁'],
  ['Delta_t_0', 'Δt_{0}', '\\Delta t_0', 'Δt₀'],
  ['Delta', 'Δ', '\\Delta', 'Δ'],
  ['u_prime', 'u′', "u'", 'u′'],
  ['t_half', 't_{1/2}', 't_{1/2}', 't½'],
  ['emf', 'ℰ', '\\mathcal{E}', 'ℰ'],
  ['hbar', 'ℏ', '\\hbar', 'ℏ'],
  ['I2', 'I_{2}', 'I_2', 'I₂'],
  ['epsilon_0', 'ε_{0}', '\\varepsilon_0', 'ε₀'],
  ['R_inf', 'R_{∞}', 'R_\\infty', 'R∞'],
  ['M_sun', 'M_{☉}', 'M_\\odot', 'M☉'],
  ['M_earth', 'M_{⊕}', 'M_\\oplus', 'M⊕'],
  ['v_rms', 'v_{rms}', 'v_{\\mathrm{rms}}', 'vᵣₘₛ'],
  ['R_eq', 'R_{eq}', 'R_{\\mathrm{eq}}', 'R(eq)'],
  ['k_B', 'k_{B}', 'k_B', 'kB'],
  ['constructor', 'constructor', '\\mathrm{constructor}', 'constructor'],
])('the symbol %s', (name, markup, latex, text) => {
  test(`has the markup ${markup}`, () => expect(formatSymbol(name)).toBe(markup));
  test(`has the LaTeX ${latex}`, () => expect(printSymbolLatex(name)).toBe(latex));
  test(`has the text ${text}`, () => expect(printSymbolText(name)).toBe(text));
});

describe('splitSymbolMarkup', () => {
  test('gives each part its position', () => {
    expect(splitSymbolMarkup('m_{e}c^{2}')).toEqual([
      { text: 'm', position: 'base' },
      { text: 'e', position: 'subscript' },
      { text: 'c', position: 'base' },
      { text: '2', position: 'superscript' },
    ]);
  });
});
