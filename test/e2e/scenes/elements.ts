import type { Scene } from '../scene';

export const elementsScenes: Scene[] = [];
