export * from './accountKeys';
export * from './envelopes';
export * from './files';
export * from './linking';
export * from './recovery';
export * from './rosters';
