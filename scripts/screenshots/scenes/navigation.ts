import type { Scene } from '../scene';

export const scenes: Scene[] = [{ name: 'not-found', login: 'worker', path: '/unknown-route' }];
