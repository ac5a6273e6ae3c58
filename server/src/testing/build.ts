export default async function buildServer() {
  await import('../../../scripts/build-server.js');
}
