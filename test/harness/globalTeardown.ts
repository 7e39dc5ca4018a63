export default async function stopSharedServer() {
  await globalThis.sharedServer.stop();
}
