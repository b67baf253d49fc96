export * from './ordering';
export * from './checkedCaller';
export * from './people';
export * from './testDatabase';
export * from './testServer';
export * from './trade';
export * from './hospitality';
export * from './notices';
