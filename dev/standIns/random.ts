// Stand-ins run under Node, Jest, browsers and Hermes, which have no secure source in common.

export const randomBelow = (bound: number): number => Math.floor(Math.random() * bound);

export const randomId = (): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => randomBelow(16).toString(16));
