import { getBody, listBodies, type Body } from '../../api/catalog';

const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth', 'Seventh', 'Eighth'];

/** "Fourth planet from the Sun", "Moon of Saturn" */
export function describeBody(body: Body): string {
  if (body.parentId === null) return 'Star';
  if (body.type === 'moon') return `Moon of ${getBody(body.parentId).name}`;
  if (body.type === 'dwarf') return 'Dwarf planet';
  const planets = listBodies().filter(({ type }) => type === 'planet');
  return `${ORDINALS[planets.findIndex(({ id }) => id === body.id)]} planet from the Sun`;
}
