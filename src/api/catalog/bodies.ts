import bodyRecords from './data/bodies.json';
import { requireRecord } from './requireRecord';

export interface Body {
  id: string;
  name: string;
  type: 'star' | 'planet' | 'dwarf' | 'moon';
  /** The body that it orbits. Null for the Sun. */
  parentId: string | null;
  /** Without its moons. */
  massKg: number;
  /** The mean radius. */
  radiusKm: number;
  /** Without rotation. A planet's is at its equator, and a giant's at the 1 bar level. */
  gravityMs2: number;
  /** The sidereal period around the parent. Null for the Sun. */
  orbitalPeriodDays: number | null;
  /** The semi-major axis around the Sun. Null for the Sun and for moons. */
  meanDistanceAU: number | null;
  /** A moon's semi-major axis around its parent. Null for other bodies. */
  orbitRadiusKm: number | null;
  /** All known moons, of which the catalogue lists the major ones. 0 for the Sun and for moons. */
  moonCount: number;
}

const bodies = bodyRecords as readonly Body[];

/** Returns the Sun, the planets, the dwarf planets and the moons, each outwards from its parent. */
export function listBodies(): readonly Body[] {
  return bodies;
}

/** Looks up an id from stored data, which may have left the catalogue. */
export function findBody(bodyId: string): Body | undefined {
  return bodies.find(body => body.id === bodyId);
}

export function getBody(bodyId: string): Body {
  return requireRecord(findBody(bodyId), 'bodyId', bodyId);
}
