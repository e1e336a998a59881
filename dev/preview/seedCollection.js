import { createServices } from "@/services/createServices";
import { createSampleCollection } from "../samples/createSampleCollection";

/**
 * Fills a fresh installation as the URL asks, and skips Onboarding:
 * `?magnets=16&boards=2&collector&language=ja`.
 */
export async function seedCollection(adapters, urlParameters) {
  const { magnets, boards = 0, language } = Object.fromEntries(urlParameters);
  if (magnets === undefined) {
    return;
  }
  const services = await createServices(adapters, { deviceLanguage: language });
  if (services.settings.getSettings().onboardingCompleted) {
    return;
  }

  await services.settings.updateSettings({ collectorUnlocked: true });
  await createSampleCollection(services, adapters.assetStore, {
    magnetCount: Number(magnets),
    boardCount: Number(boards),
  });
  await services.settings.updateSettings({
    onboardingCompleted: true,
    collectorUnlocked: urlParameters.has("collector"),
  });
}
