import type { Body } from '../../api/catalog';

const GIANT_PLANET_IDS = ['jupiter', 'saturn', 'uranus', 'neptune'];

const ORBIT_NOTE = 'Distances are means (semi-major axes), and the period is sidereal.';
const IMPRESSION_NOTE = 'The picture is an impression, as no spacecraft has been there.';

const NOTES_BY_BODY_ID: Partial<Record<string, string>> = {
  sun: 'The radius is the IAU’s nominal value for the Sun’s visible surface.',
  triton: 'Triton’s orbit is retrograde: it runs opposite to Neptune’s rotation.',
  haumea: `Haumea is elongated, and its mean radius comes from a model. ${IMPRESSION_NOTE}`,
  makemake: `Makemake’s mass is a preliminary result. ${IMPRESSION_NOTE}`,
  eris: IMPRESSION_NOTE,
};

function describeGravityConvention({ id, name, type }: Body): string {
  if (GIANT_PLANET_IDS.includes(id))
    return `${name} has no solid surface: gravity is for the equator, where the pressure is 1 bar, and ignores rotation.`;
  return `Gravity is for the ${type === 'planet' ? 'equator' : 'mean radius'} and ignores rotation.`;
}

/** The conventions and caveats of a body's figures, as one paragraph. */
export function formatBodyNotes(body: Body): string {
  return [
    NOTES_BY_BODY_ID[body.id],
    describeGravityConvention(body),
    body.parentId !== null && ORBIT_NOTE,
  ]
    .filter(Boolean)
    .join(' ');
}
