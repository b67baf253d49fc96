export * from './testDatabase';
export * from './testServer';
