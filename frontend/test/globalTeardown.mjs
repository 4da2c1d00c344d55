export default async function tearDownDemoServers() {
  await globalThis.stopDemoServers();
}
