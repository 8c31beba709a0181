export * from '../records/symptom';
export * from '../records/weight';
