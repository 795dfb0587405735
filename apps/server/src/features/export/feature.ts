import type { Feature } from '../../feature';

export const exportFeature: Feature = {};
