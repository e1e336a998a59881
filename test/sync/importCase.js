import { createTestBoard, createTestMagnets } from "../factories";
import { createAccount, createDevice, createLinkedDevice, syncInOrder } from "./devices";

export const MAGNET_COUNT = 22;

/** Returns a synced `source` with more magnets than the free tier allows, and a new `device`. */
export async function createImportCase() {
  const account = createAccount();
  const source = await createLinkedDevice(account);
  const magnets = await createTestMagnets(source, MAGNET_COUNT);
  await createTestBoard(source, { magnetIds: [magnets[0].id] });
  await syncInOrder(source);
  return { account, cloud: account.cloud, source, magnets, device: await createDevice(account) };
}

export async function cancelImportInPhase(device, stopPhase) {
  const controller = new AbortController();
  function onProgress({ phase, completedCount }) {
    if (phase === stopPhase && completedCount === 10) {
      controller.abort();
    }
  }
  const result = device.sync.importCollection({ signal: controller.signal, onProgress });
  await expect(result).rejects.toMatchObject({ code: "cancelled" });
}
