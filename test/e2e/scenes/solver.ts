import type { Scene } from '../scene';

export const solverScenes: Scene[] = [];
