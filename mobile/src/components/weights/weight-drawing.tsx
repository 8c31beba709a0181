export { WeightLine as WeightDrawing } from './weight-line';
