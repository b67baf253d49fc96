export * from './ordering';
export * from './checkedCaller';
export * from './testDatabase';
export * from './testServer';
