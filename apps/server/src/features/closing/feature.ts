import type { Feature } from '../../feature';

export const closingFeature: Feature = {};
