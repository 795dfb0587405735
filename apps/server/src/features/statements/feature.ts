import type { Feature } from '../../feature';

export const statementsFeature: Feature = {};
