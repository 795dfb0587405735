/** What the link page can make happen at a sample bank. */
export const SIMULATIONS = ['activity', 'posting', 'expiry'] as const;
export type Simulation = (typeof SIMULATIONS)[number];
