import type { Feature } from '../../feature';

export const rateFeature: Feature = {};
