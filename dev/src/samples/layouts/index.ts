export * from './animations';
export * from './captions';
export * from './charts';
export * from './comics';
export * from './documents';
export * from './panels';
export * from './screens';
