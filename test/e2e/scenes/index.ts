import { bodiesScenes } from './bodies';
import { browseScenes } from './browse';
import { calculatorScenes } from './calculator';
import { converterScenes } from './converter';
import { elementsScenes } from './elements';
import { graphsScenes } from './graphs';
import { settingsScenes } from './settings';
import { solverScenes } from './solver';

export const scenes = [
  ...browseScenes,
  ...calculatorScenes,
  ...converterScenes,
  ...solverScenes,
  ...graphsScenes,
  ...elementsScenes,
  ...bodiesScenes,
  ...settingsScenes,
];
