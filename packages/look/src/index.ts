export * from './colour';
export * from './space';
export * from './type';
