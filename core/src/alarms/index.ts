export * from './alarm';
export * from './ids';
export * from './past';
export * from './plan';
export * from './settings';
export { NOT_BEING_SHARED } from './wording';
