export default async function stopServer() {
  await globalThis.backend?.stop();
}
