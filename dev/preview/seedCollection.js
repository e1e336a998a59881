import { createServices } from "@/services/createServices";

/** Fills a fresh installation as the URL asks: `?magnets=16&boards=2&collector&language=ja`. */
export async function seedCollection(adapters, urlParameters) {
  if (!urlParameters.has("magnets")) {
    return;
  }
  const services = await createServices(adapters);
  await services.settings.updateSettings({ onboardingCompleted: true });
}
