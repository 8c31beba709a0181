export * from './appointments';
export * from './day';
export * from './history';
export * from './notices';
