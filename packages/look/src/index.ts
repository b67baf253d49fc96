export * from './colour';
export * from './icons';
export * from './space';
export * from './type';
