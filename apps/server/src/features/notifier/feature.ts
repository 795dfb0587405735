import type { Feature } from '../../feature';

export const notifierFeature: Feature = {};
