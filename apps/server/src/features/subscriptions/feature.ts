import type { Feature } from '../../feature';

export const subscriptionsFeature: Feature = {};
