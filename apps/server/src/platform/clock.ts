/** Milliseconds since 1970. The server has one clock, injected, which no route or setting moves. */
export type Clock = () => number;

export const systemClock: Clock = () => Date.now();
