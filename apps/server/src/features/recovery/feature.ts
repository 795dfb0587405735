import type { Feature } from '../../feature';

export const recoveryFeature: Feature = {};
