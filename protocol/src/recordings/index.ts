// How a video or voice note loses its metadata, on the server and on devices.
// It is an entry of its own, so that the library loads only where it is used.
export * from './boxes';
export * from './copying';
export * from './packets';
