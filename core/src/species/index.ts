export * from './age';
export * from './catalogue';
export * from './kind';
export * from './profile';
export * from './routines';
export * from './signs';
export * from './suggestions';
