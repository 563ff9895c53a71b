import { getBody, listBodies, type Body } from '../../api/catalog';
import { groupIntoSections, type ListSection } from '../../components/layout/sections';

const SECTION_TITLES: Record<Body['type'], string> = {
  star: '',
  planet: 'Planets',
  dwarf: 'Dwarf planets',
  moon: 'Major moons',
};

export function findParentBody({ parentId }: Body): Body | undefined {
  return parentId === null ? undefined : getBody(parentId);
}

function listSatellites(parent: Body): Body[] {
  return listBodies().filter(body => body.parentId === parent.id);
}

function listBodiesWithMoons(type: 'planet' | 'dwarf'): Body[] {
  return listBodies()
    .filter(body => body.type === type)
    .flatMap(body => [body, ...listSatellites(body)]);
}

/** Every body once, with each moon after its parent. */
export function buildOverviewSections(): ListSection<Body>[] {
  return [
    { title: SECTION_TITLES.star, items: [getBody('sun')] },
    { title: 'Planets and their moons', items: listBodiesWithMoons('planet') },
    { title: SECTION_TITLES.dwarf, items: listBodiesWithMoons('dwarf') },
  ];
}

/** The bodies that orbit `body`, then the one that it orbits. */
export function buildRelatedSections(body: Body): ListSection<Body>[] {
  const sections = groupIntoSections(listSatellites(body), ({ type }) => SECTION_TITLES[type]);
  const parent = findParentBody(body);
  return parent ? [...sections, { title: 'Orbits', items: [parent] }] : sections;
}
