export * from './plan';
export { wantsAnswer } from './rings';
