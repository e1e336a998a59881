import { createDatabase } from "@/repositories/database";
import { getMetadata } from "@/repositories/metadata";
import { createAssetService } from "./assets";
import { createBoardService } from "./boards";
import { createCaptureService } from "./capture/captureService";
import { createCollectionService } from "./collection";
import { createDerivativeService } from "./derivatives";
import { createMagnetService } from "./magnets";
import { createPhotoService } from "./photos";
import { createPurchaseService } from "./purchases";
import { createSettingsService } from "./settings";
import { createSyncService } from "./sync/createSyncService";

/** Opens the stored data and builds every service on `adapters`. */
export async function createServices(adapters, { deviceLanguage = "en", getTime = Date.now } = {}) {
  const { assetStore, imageProcessor, photoSource, settingsStorage } = adapters;
  const settings = await createSettingsService({ settingsStorage, deviceLanguage });
  const database = await createDatabase(await adapters.openDatabase());
  const deviceId = await database.runQuery((connection) => getMetadata(connection, "deviceId"));

  const assets = createAssetService({ database, assetStore });
  const collection = createCollectionService({ database, assets, deviceId, getTime });
  const derivatives = createDerivativeService({ database, collection, assetStore, imageProcessor });
  const magnets = createMagnetService({ collection, derivatives, settings });
  const boards = createBoardService({ collection, settings });
  const photos = createPhotoService({ photoSource, assets, getTime });
  const capture = createCaptureService({
    assets,
    assetStore,
    derivatives,
    imageProcessor,
    magnets,
  });
  const purchases = createPurchaseService({ ...adapters, settings });
  const sync = createSyncService({
    ...adapters,
    database,
    deviceId,
    getTime,
    settings,
    assets,
    collection,
    derivatives,
  });

  return {
    settings,
    assets,
    collection,
    derivatives,
    magnets,
    boards,
    photos,
    capture,
    purchases,
    sync,
  };
}
