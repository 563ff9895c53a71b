// `npm run build:body-images` renders these files.
import type { ImageSourcePropType } from 'react-native';
import ariel from '../../../assets/bodies/ariel.png';
import callisto from '../../../assets/bodies/callisto.png';
import ceres from '../../../assets/bodies/ceres.png';
import charon from '../../../assets/bodies/charon.png';
import deimos from '../../../assets/bodies/deimos.png';
import dione from '../../../assets/bodies/dione.png';
import earth from '../../../assets/bodies/earth.png';
import enceladus from '../../../assets/bodies/enceladus.png';
import eris from '../../../assets/bodies/eris.png';
import europa from '../../../assets/bodies/europa.png';
import ganymede from '../../../assets/bodies/ganymede.png';
import haumea from '../../../assets/bodies/haumea.png';
import iapetus from '../../../assets/bodies/iapetus.png';
import io from '../../../assets/bodies/io.png';
import jupiter from '../../../assets/bodies/jupiter.png';
import makemake from '../../../assets/bodies/makemake.png';
import mars from '../../../assets/bodies/mars.png';
import mercury from '../../../assets/bodies/mercury.png';
import mimas from '../../../assets/bodies/mimas.png';
import miranda from '../../../assets/bodies/miranda.png';
import moon from '../../../assets/bodies/moon.png';
import neptune from '../../../assets/bodies/neptune.png';
import oberon from '../../../assets/bodies/oberon.png';
import phobos from '../../../assets/bodies/phobos.png';
import pluto from '../../../assets/bodies/pluto.png';
import rhea from '../../../assets/bodies/rhea.png';
import saturn from '../../../assets/bodies/saturn.png';
import sun from '../../../assets/bodies/sun.png';
import tethys from '../../../assets/bodies/tethys.png';
import titan from '../../../assets/bodies/titan.png';
import titania from '../../../assets/bodies/titania.png';
import triton from '../../../assets/bodies/triton.png';
import umbriel from '../../../assets/bodies/umbriel.png';
import uranus from '../../../assets/bodies/uranus.png';
import venus from '../../../assets/bodies/venus.png';
import arielThumbnail from '../../../assets/bodies/thumbnails/ariel.png';
import callistoThumbnail from '../../../assets/bodies/thumbnails/callisto.png';
import ceresThumbnail from '../../../assets/bodies/thumbnails/ceres.png';
import charonThumbnail from '../../../assets/bodies/thumbnails/charon.png';
import deimosThumbnail from '../../../assets/bodies/thumbnails/deimos.png';
import dioneThumbnail from '../../../assets/bodies/thumbnails/dione.png';
import earthThumbnail from '../../../assets/bodies/thumbnails/earth.png';
import enceladusThumbnail from '../../../assets/bodies/thumbnails/enceladus.png';
import erisThumbnail from '../../../assets/bodies/thumbnails/eris.png';
import europaThumbnail from '../../../assets/bodies/thumbnails/europa.png';
import ganymedeThumbnail from '../../../assets/bodies/thumbnails/ganymede.png';
import haumeaThumbnail from '../../../assets/bodies/thumbnails/haumea.png';
import iapetusThumbnail from '../../../assets/bodies/thumbnails/iapetus.png';
import ioThumbnail from '../../../assets/bodies/thumbnails/io.png';
import jupiterThumbnail from '../../../assets/bodies/thumbnails/jupiter.png';
import makemakeThumbnail from '../../../assets/bodies/thumbnails/makemake.png';
import marsThumbnail from '../../../assets/bodies/thumbnails/mars.png';
import mercuryThumbnail from '../../../assets/bodies/thumbnails/mercury.png';
import mimasThumbnail from '../../../assets/bodies/thumbnails/mimas.png';
import mirandaThumbnail from '../../../assets/bodies/thumbnails/miranda.png';
import moonThumbnail from '../../../assets/bodies/thumbnails/moon.png';
import neptuneThumbnail from '../../../assets/bodies/thumbnails/neptune.png';
import oberonThumbnail from '../../../assets/bodies/thumbnails/oberon.png';
import phobosThumbnail from '../../../assets/bodies/thumbnails/phobos.png';
import plutoThumbnail from '../../../assets/bodies/thumbnails/pluto.png';
import rheaThumbnail from '../../../assets/bodies/thumbnails/rhea.png';
import saturnThumbnail from '../../../assets/bodies/thumbnails/saturn.png';
import sunThumbnail from '../../../assets/bodies/thumbnails/sun.png';
import tethysThumbnail from '../../../assets/bodies/thumbnails/tethys.png';
import titanThumbnail from '../../../assets/bodies/thumbnails/titan.png';
import titaniaThumbnail from '../../../assets/bodies/thumbnails/titania.png';
import tritonThumbnail from '../../../assets/bodies/thumbnails/triton.png';
import umbrielThumbnail from '../../../assets/bodies/thumbnails/umbriel.png';
import uranusThumbnail from '../../../assets/bodies/thumbnails/uranus.png';
import venusThumbnail from '../../../assets/bodies/thumbnails/venus.png';

interface BodyImages {
  full: ImageSourcePropType;
  /** A quarter of the width of `full`, so that a list row decodes a sixteenth of the pixels. */
  thumbnail: ImageSourcePropType;
  /** Enlarges an image whose rings or halo leave its globe smaller than the others. */
  scale?: number;
}

export const BODY_IMAGES: Record<string, BodyImages> = {
  ariel: { full: ariel, thumbnail: arielThumbnail },
  callisto: { full: callisto, thumbnail: callistoThumbnail },
  ceres: { full: ceres, thumbnail: ceresThumbnail },
  charon: { full: charon, thumbnail: charonThumbnail },
  deimos: { full: deimos, thumbnail: deimosThumbnail },
  dione: { full: dione, thumbnail: dioneThumbnail },
  earth: { full: earth, thumbnail: earthThumbnail },
  enceladus: { full: enceladus, thumbnail: enceladusThumbnail },
  eris: { full: eris, thumbnail: erisThumbnail },
  europa: { full: europa, thumbnail: europaThumbnail },
  ganymede: { full: ganymede, thumbnail: ganymedeThumbnail },
  haumea: { full: haumea, thumbnail: haumeaThumbnail, scale: 1.2 },
  iapetus: { full: iapetus, thumbnail: iapetusThumbnail },
  io: { full: io, thumbnail: ioThumbnail },
  jupiter: { full: jupiter, thumbnail: jupiterThumbnail },
  makemake: { full: makemake, thumbnail: makemakeThumbnail },
  mars: { full: mars, thumbnail: marsThumbnail },
  mercury: { full: mercury, thumbnail: mercuryThumbnail },
  mimas: { full: mimas, thumbnail: mimasThumbnail },
  miranda: { full: miranda, thumbnail: mirandaThumbnail },
  moon: { full: moon, thumbnail: moonThumbnail },
  neptune: { full: neptune, thumbnail: neptuneThumbnail },
  oberon: { full: oberon, thumbnail: oberonThumbnail },
  phobos: { full: phobos, thumbnail: phobosThumbnail },
  pluto: { full: pluto, thumbnail: plutoThumbnail },
  rhea: { full: rhea, thumbnail: rheaThumbnail },
  saturn: { full: saturn, thumbnail: saturnThumbnail, scale: 1.18 },
  sun: { full: sun, thumbnail: sunThumbnail, scale: 1.16 },
  tethys: { full: tethys, thumbnail: tethysThumbnail },
  titan: { full: titan, thumbnail: titanThumbnail },
  titania: { full: titania, thumbnail: titaniaThumbnail },
  triton: { full: triton, thumbnail: tritonThumbnail },
  umbriel: { full: umbriel, thumbnail: umbrielThumbnail },
  uranus: { full: uranus, thumbnail: uranusThumbnail, scale: 1.2 },
  venus: { full: venus, thumbnail: venusThumbnail },
};
