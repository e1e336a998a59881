import { request } from "@playwright/test";

const BUILD_TIMEOUT_MS = 900_000;

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(config) {
  const context = await request.newContext({
    baseURL: config.projects[0].use.baseURL,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await context.get("/")).text();
  const [, bundlePath] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);
  await context.get(bundlePath.replaceAll("&amp;", "&"));
  await context.dispose();
}
