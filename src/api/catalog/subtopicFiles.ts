import kinematics from './data/formulas/mechanics/kinematics.json';
import vectors from './data/formulas/mechanics/vectors.json';
import forces from './data/formulas/mechanics/forces.json';
import workEnergyAndPower from './data/formulas/mechanics/work-energy-and-power.json';
import momentum from './data/formulas/mechanics/momentum.json';
import circularMotion from './data/formulas/mechanics/circular-motion.json';
import rotation from './data/formulas/mechanics/rotation.json';
import gravitation from './data/formulas/mechanics/gravitation.json';
import elasticity from './data/formulas/mechanics/elasticity.json';
import fluids from './data/formulas/mechanics/fluids.json';
import electrostatics from './data/formulas/electromagnetism/electrostatics.json';
import capacitors from './data/formulas/electromagnetism/capacitors.json';
import directCurrentCircuits from './data/formulas/electromagnetism/direct-current-circuits.json';
import magnetism from './data/formulas/electromagnetism/magnetism.json';
import induction from './data/formulas/electromagnetism/induction.json';
import alternatingCurrent from './data/formulas/electromagnetism/alternating-current.json';
import electromagneticWaves from './data/formulas/electromagnetism/electromagnetic-waves.json';
import heatAndExpansion from './data/formulas/thermodynamics/heat-and-expansion.json';
import gasesAndKineticTheory from './data/formulas/thermodynamics/gases-and-kinetic-theory.json';
import lawsOfThermodynamics from './data/formulas/thermodynamics/laws-of-thermodynamics.json';
import oscillations from './data/formulas/waves/oscillations.json';
import waveMotion from './data/formulas/waves/wave-motion.json';
import sound from './data/formulas/waves/sound.json';
import refractionAndPolarisation from './data/formulas/optics/refraction-and-polarisation.json';
import lensesMirrorsAndInstruments from './data/formulas/optics/lenses-mirrors-and-instruments.json';
import interferenceAndDiffraction from './data/formulas/optics/interference-and-diffraction.json';
import relativity from './data/formulas/modern/relativity.json';
import quantumPhysics from './data/formulas/modern/quantum-physics.json';
import atomicPhysics from './data/formulas/modern/atomic-physics.json';
import nuclearPhysics from './data/formulas/modern/nuclear-physics.json';
import astrophysics from './data/formulas/modern/astrophysics.json';

/** The formula files, in display order. The catalogue tests validate their schema. */
export const subtopicFiles: readonly unknown[] = [
  kinematics,
  vectors,
  forces,
  workEnergyAndPower,
  momentum,
  circularMotion,
  rotation,
  gravitation,
  elasticity,
  fluids,
  electrostatics,
  capacitors,
  directCurrentCircuits,
  magnetism,
  induction,
  alternatingCurrent,
  electromagneticWaves,
  heatAndExpansion,
  gasesAndKineticTheory,
  lawsOfThermodynamics,
  oscillations,
  waveMotion,
  sound,
  refractionAndPolarisation,
  lensesMirrorsAndInstruments,
  interferenceAndDiffraction,
  relativity,
  quantumPhysics,
  atomicPhysics,
  nuclearPhysics,
  astrophysics,
];
