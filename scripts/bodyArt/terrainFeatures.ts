// Features of solid surfaces. Coordinates and sizes are in degrees.
import type { Feature } from './bodyArt';
import { drawLines, drawRegion, FULL_MAP } from './colorFeatures';
import { createRandom } from './random';
import { toDegrees, toRadians } from './vectors';

type Crater = readonly [longitude: number, latitude: number, radius: number];

const MIN_CRATER_RADIUS = 1;
/** A crater of this radius spans the whole range of the elevation map, and has a central peak. */
const BASIN_RADIUS = 24;

/** Fractal hills. `amplitude` runs from 0 to 1, and `frequency` is in cycles per degree. */
export function drawHills(amplitude: number, frequency = 0.09): Feature {
  return seed => ({
    elevation: `<filter id="hills${seed}">
        <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" seed="${seed}"/>
        <feColorMatrix values="0 0 0 2 -0.5  0 0 0 2 -0.5  0 0 0 2 -0.5  0 0 0 0 1"/>
      </filter>
      <rect ${FULL_MAP} opacity="${amplitude}" filter="url(#hills${seed})"/>`,
  });
}

/** A circle on the sphere, which the map widens towards the poles. */
function createCircle([longitude, latitude, radius]: Crater, attributes: string): string {
  const radiusX = radius / Math.cos(toRadians(latitude));
  return `<ellipse cx="${longitude}" cy="${latitude}" rx="${radiusX}" ry="${radius}" ${attributes}/>`;
}

export function drawCraters(craters: readonly Crater[]): Feature {
  return seed => {
    const wallStops = `<stop offset=".38" stop-color="#121212"/><stop offset=".58" stop-color="#484848"/>
      <stop offset=".78" stop-color="#a8a8a8"/><stop offset=".88" stop-color="#9a9a9a" stop-opacity=".6"/>
      <stop offset="1" stop-color="#888" stop-opacity="0"/>`;
    const bowls = craters.map(crater => {
      const relativeRadius = crater[2] / BASIN_RADIUS;
      const profile = relativeRadius >= 1 ? 'basin' : 'bowl';
      return createCircle(crater, `fill="url(#${profile}${seed})" opacity="${relativeRadius}"`);
    });
    return {
      color: `<radialGradient id="floor${seed}">
          <stop offset=".55" stop-opacity=".09"/><stop offset=".76" stop-color="#fff" stop-opacity=".14"/>
          <stop offset="1" stop-color="#fff" stop-opacity="0"/>
        </radialGradient>
        ${craters.map(crater => createCircle(crater, `fill="url(#floor${seed})"`)).join('')}`,
      elevation: `<radialGradient id="bowl${seed}"><stop/>${wallStops}</radialGradient>
        <radialGradient id="basin${seed}"><stop stop-color="#444"/><stop offset=".16"/>${wallStops}</radialGradient>
        ${bowls.join('')}`,
    };
  };
}

/** Craters at random positions. Small ones outnumber large ones. */
export function scatterCraters(count: number, maxRadius: number): Feature {
  return seed => {
    const getRandom = createRandom(seed);
    const craters = Array.from({ length: count }, (_, index): Crater => [
      getRandom(-95, 95),
      toDegrees(Math.asin(getRandom(-0.96, 0.96))),
      MIN_CRATER_RADIUS + (maxRadius - MIN_CRATER_RADIUS) / (1 + (24 * index) / count),
    ]);
    return drawCraters(craters)(seed);
  };
}

/** The bright ejecta of young craters. Each radius is that of the longest ray. */
export function drawRays(craters: readonly Crater[], opacity = 0.6): Feature {
  const vertexCount = 44;
  return seed => {
    const getRandom = createRandom(seed);
    const outlines = craters.map(([longitude, latitude, radius]) => {
      const vertices = Array.from({ length: vertexCount }, (_, index) => {
        const angle = (2 * Math.PI * (index + getRandom(-0.5, 0.5))) / vertexCount;
        const length = radius * (index % 2 === 0 ? getRandom(0.25, 1) : 0.16);
        const x = longitude + (length * Math.cos(angle)) / Math.cos(toRadians(latitude));
        return `${x} ${latitude + length * Math.sin(angle)}`;
      });
      return `M${vertices.join(' ')}Z`;
    });
    return drawRegion('#fff', outlines.join(''), {
      opacity,
      blur: 0.7,
      roughness: 2,
      frequency: 0.4,
    })(seed);
  };
}

/** Long arcs in random directions. */
export function scatterCracks(color: string, width: number, count: number): Feature {
  return seed => {
    const getRandom = createRandom(seed);
    const arcs = Array.from({ length: count }, () => {
      const [deltaX, deltaY] = [getRandom(-130, 130), getRandom(-80, 80)];
      const start = `${getRandom(-70, 70) - deltaX / 2} ${getRandom(-60, 60) - deltaY / 2}`;
      const control = `${deltaX / 2 + getRandom(-18, 18)} ${deltaY / 2 + getRandom(-18, 18)}`;
      return `M${start}q${control} ${deltaX} ${deltaY}`;
    });
    return drawLines(color, width, arcs.join(''), { roughness: 2.5, opacity: 0.6 })(seed);
  };
}

/** Cuts `pathData` into the elevation map. */
export function drawCanyons(width: number, pathData: string): Feature {
  const style = { roughness: 5, frequency: 0.12, blur: width / 4, opacity: width / 30 };
  return seed => ({ elevation: drawLines('#000', width, pathData, style)(seed).color });
}
