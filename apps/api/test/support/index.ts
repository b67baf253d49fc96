export * from './ordering';
export * from './testDatabase';
export * from './testServer';
