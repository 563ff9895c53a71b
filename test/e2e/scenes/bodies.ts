import type { Scene } from '../scene';

export const bodiesScenes: Scene[] = [];
