export * from './accountKeys';
export * from './envelopes';
export * from './files';
export * from './recovery';
export * from './rosters';
