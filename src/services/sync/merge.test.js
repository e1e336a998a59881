import { DAY_MS } from "@/constants/sync";
import {
  createTestBoard,
  createTestDraft,
  createTestMagnet,
  createTestTransform,
} from "../../../test/factories";
import {
  createDevicePair,
  createSyncedPair,
  renameMagnet,
  syncInOrder,
} from "../../../test/sync/devices";
import { findCloudKeys, getMagnetNames, readCollection } from "../../../test/sync/inspection";
import { failCalls, runBeforeCall } from "../../../test/sync/interception";

test("a second device receives every record and image", async () => {
  const { phone, tablet } = await createDevicePair();
  const magnet = await createTestMagnet(phone, { place: "京都 🏯", price: 4.5, currency: "EUR" });
  await createTestBoard(phone, { magnetIds: [magnet.id] });

  await syncInOrder(phone, tablet);

  expect(await readCollection(tablet)).toEqual(await readCollection(phone));
  expect(new Set(await tablet.adapters.assetStore.listNames())).toEqual(
    new Set(await phone.adapters.assetStore.listNames()),
  );
});

test("the later edit wins, whichever device syncs last", async () => {
  const { account, phone, tablet, magnet } = await createSyncedPair();
  await renameMagnet(tablet, magnet, "Earlier");
  account.nowMs += 1;
  await renameMagnet(phone, magnet, "Later");

  await syncInOrder(phone, tablet, phone);

  expect([await getMagnetNames(phone), await getMagnetNames(tablet)]).toEqual([
    ["Later"],
    ["Later"],
  ]);
});

test("the greater device id wins between edits with one timestamp", async () => {
  const { phone, tablet, magnet } = await createSyncedPair();
  await renameMagnet(phone, magnet, "Phone");
  await renameMagnet(tablet, magnet, "Tablet");

  await syncInOrder(phone, tablet, phone);

  expect([await getMagnetNames(phone), await getMagnetNames(tablet)]).toEqual([
    ["Tablet"],
    ["Tablet"],
  ]);
});

test("an edit from a clock that is a year ahead does not block later edits", async () => {
  const { phone, tablet, magnet } = await createSyncedPair();
  tablet.clockSkewMs = 365 * DAY_MS;
  await renameMagnet(tablet, magnet, "Future");
  await syncInOrder(tablet, phone);

  await renameMagnet(phone, magnet, "Present");
  await syncInOrder(phone, tablet);

  expect(await getMagnetNames(tablet)).toEqual(["Present"]);
});

test("an edit made during a download is not overwritten", async () => {
  const { account, phone, tablet, magnet } = await createSyncedPair();
  await renameMagnet(tablet, magnet, "Downloaded");
  await syncInOrder(tablet);
  account.nowMs += 1;
  runBeforeCall(phone, "get", () => renameMagnet(phone, magnet, "Typed"));

  await syncInOrder(phone);

  expect(await getMagnetNames(phone)).toEqual(["Typed"]);
});

test("a deletion removes the magnet and its files from the other device", async () => {
  const { phone, tablet, magnet } = await createSyncedPair();
  await phone.magnets.deleteMagnets([magnet.id]);

  await syncInOrder(phone, tablet);

  expect(await getMagnetNames(tablet)).toEqual([]);
  expect(await tablet.adapters.assetStore.listNames()).toEqual([]);
});

test("a wiped cloud removes nothing and is filled again", async () => {
  const { cloud, tablet } = await createSyncedPair();
  const keys = await findCloudKeys(cloud);
  cloud.importSnapshot([]);

  await syncInOrder(tablet);

  expect(await getMagnetNames(tablet)).toEqual(["Colosseum"]);
  expect(new Set(await findCloudKeys(cloud))).toEqual(new Set(keys));
});

test("a lost cutout that the winning version references is rendered again", async () => {
  const { account, cloud, phone, tablet } = await createDevicePair();
  const magnet = await createTestMagnet(phone);
  failCalls(tablet, "get", { keyPart: magnet.cutoutPath });
  await syncInOrder(phone, tablet);
  const { cutoutPath } = await createTestDraft(phone);
  await phone.magnets.replaceCutout(magnet.id, { cutoutPath });
  account.nowMs += 1000;
  await renameMagnet(tablet, magnet, "Edited placeholder");
  cloud.importSnapshot([]);

  await syncInOrder(tablet);

  expect(await findCloudKeys(cloud, magnet.cutoutPath)).toHaveLength(1);
});

describe("placements", () => {
  async function createPairWithBoard() {
    const pair = await createSyncedPair();
    const board = await createTestBoard(pair.phone);
    await syncInOrder(pair.phone, pair.tablet);
    const addToBoard = ({ boards }) =>
      boards.saveArrangement(board.id, { transforms: [createTestTransform(pair.magnet.id)] });
    return { ...pair, board, addToBoard };
  }

  async function countPlacements(device) {
    return (await readCollection(device)).placements.length;
  }

  test("adding one magnet to a board on two devices makes one placement", async () => {
    const { phone, tablet, addToBoard } = await createPairWithBoard();
    await addToBoard(phone);
    await addToBoard(tablet);

    await syncInOrder(phone, tablet, phone);

    expect(await countPlacements(phone)).toBe(1);
  });

  test("a placement that arrives before its magnet is kept", async () => {
    const { phone, tablet } = await createDevicePair();
    const magnet = await createTestMagnet(phone);
    await createTestBoard(phone, { magnetIds: [magnet.id] });
    failCalls(tablet, "get", { keyPart: magnet.id });

    await syncInOrder(phone, tablet);

    expect(await readCollection(tablet)).toMatchObject({
      magnets: [],
      placements: [{ magnetId: magnet.id }],
    });
  });

  test("a placement of a magnet that another device deleted is deleted too", async () => {
    const { phone, tablet, magnet, addToBoard } = await createPairWithBoard();
    await phone.magnets.deleteMagnets([magnet.id]);
    await addToBoard(tablet);

    await syncInOrder(phone, tablet);

    expect(await countPlacements(tablet)).toBe(0);
  });

  test("a magnet can be added again over a tombstone from a clock that is ahead", async () => {
    const { phone, tablet, magnet, board, addToBoard } = await createPairWithBoard();
    tablet.clockSkewMs = DAY_MS;
    await addToBoard(tablet);
    await tablet.boards.saveArrangement(board.id, { removedMagnetIds: [magnet.id] });
    await syncInOrder(tablet, phone);

    await addToBoard(phone);
    await syncInOrder(phone, tablet);

    expect(await countPlacements(tablet)).toBe(1);
  });
});
