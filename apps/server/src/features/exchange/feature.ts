import type { Feature } from '../../feature';

export const exchangeFeature: Feature = {};
