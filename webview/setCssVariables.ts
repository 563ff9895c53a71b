/** Sets the custom property `--name` on `element` for each entry of `values`. */
export function setCssVariables(element: HTMLElement, values: Record<string, string>): void {
  for (const [name, value] of Object.entries(values)) element.style.setProperty(`--${name}`, value);
}
