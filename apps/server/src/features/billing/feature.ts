import type { Feature } from '../../feature';

export const billingFeature: Feature = {};
