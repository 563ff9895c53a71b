import type { Scene } from '../scene';

export const converterScenes: Scene[] = [];
