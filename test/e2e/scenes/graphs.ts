import type { Scene } from '../scene';

export const graphsScenes: Scene[] = [];
