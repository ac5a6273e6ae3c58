// An export's pages and words. The server writes them, and for sealed chats the device.
export * from './chats';
export * from './html';
export { mediaPath, safeName } from './paths';
export * from './wording';
