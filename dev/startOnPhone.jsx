import { registerRootComponent } from "expo";
import { createPhoneAdapters } from "@/adapters/createPhoneAdapters";
import { App } from "@/App";
import { createFakeBilling } from "../test/fakeBilling";
import { createFakeCloudStore } from "./fakeCloudStore";
import { createSampleSnapshot } from "./samples/createSampleSnapshot";

/** Runs the app on the phone's own adapters, with no real cloud account or purchase. */
export function startOnPhone() {
  const adapters = {
    ...createPhoneAdapters(),
    cloudStore: createFakeCloudStore({ loadSnapshot: createSampleSnapshot }),
    billing: createFakeBilling(),
  };
  registerRootComponent(() => <App adapters={adapters} />);
}
