import { getBody, getConstant, listBodies } from '../../../src/api/catalog';
import { getRelativeError, listDuplicates } from './assertionHelpers';

const bodies = listBodies();
const G = getConstant('G').value;
const GIANT_PLANET_IDS = ['jupiter', 'saturn', 'uranus', 'neptune'];

function getSemiMajorAxis({ type, orbitRadiusKm, meanDistanceAU }) {
  return type === 'moon' ? orbitRadiusKm * 1000 : meanDistanceAU * getConstant('r_AU').value;
}

test('each id is unique', () => {
  expect(listDuplicates(bodies.map(body => body.id))).toEqual([]);
});

test.each([
  ['star', [null]],
  ['planet', ['star']],
  ['dwarf', ['star']],
  ['moon', ['planet', 'dwarf']],
])('the parent of a %s is one of %j', (type, expected) => {
  const parentTypes = bodies
    .filter(body => body.type === type)
    .map(({ parentId }) => parentId && getBody(parentId).type);
  expect(new Set(parentTypes)).toEqual(new Set(expected));
});

test.each(bodies.filter(body => body.parentId))("$name obeys Kepler's third law", body => {
  const totalMass = body.massKg + getBody(body.parentId).massKg;
  const periodSeconds = 2 * Math.PI * Math.sqrt(getSemiMajorAxis(body) ** 3 / (G * totalMass));
  expect(getRelativeError(body.orbitalPeriodDays * 86400, periodSeconds)).toBeLessThan(0.002);
});

test.each(bodies)('the gravity of $name is GM/r²', ({ id, gravityMs2, massKg, radiusKm }) => {
  // A giant's gravity is quoted at its equator, whose radius is up to 3.5% above the mean.
  const tolerance = GIANT_PLANET_IDS.includes(id) ? 0.07 : 0.012;
  const expected = (G * massKg) / (radiusKm * 1000) ** 2;
  expect(getRelativeError(gravityMs2, expected)).toBeLessThan(tolerance);
});

test('no body lists more moons than its moonCount', () => {
  const moons = bodies.filter(body => body.type === 'moon');
  const undercountedBodies = bodies.filter(
    ({ id, moonCount }) => moons.filter(moon => moon.parentId === id).length > moonCount,
  );
  expect(undercountedBodies).toEqual([]);
});

test.each([
  ['M_sun', getBody('sun').massKg],
  ['R_sun', getBody('sun').radiusKm * 1000],
  ['M_earth', getBody('earth').massKg],
  ['R_earth', getBody('earth').radiusKm * 1000],
])('the constant %s agrees with its body to five digits', (constantId, expected) => {
  expect(getRelativeError(getConstant(constantId).value, expected)).toBeLessThan(1e-5);
});
