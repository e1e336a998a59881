import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createPreviewAdapters } from "../createPreviewAdapters";
import "./nativeLayout.css";
import { PhoneFrame } from "./PhoneFrame";
import { resetStorage } from "./resetStorage";
import { seedCollection } from "./seedCollection";
import { useSwitches } from "./switches";

const FRAME_MIN_WINDOW_WIDTH = 760;

async function startApp() {
  const adapters = await createPreviewAdapters();
  await seedCollection(adapters, new URLSearchParams(window.location.search));

  // The frame's controls and the end-to-end tests reach the stand-ins through this object.
  window.lodestonePreview = {
    adapters,
    setSwitches: useSwitches.setState,
    resetStorage: () => resetStorage(adapters),
  };
  registerRootComponent(() => <App adapters={adapters} />);
}

/** A wide window shows a phone-sized frame, which loads this page again to run the app. */
export function startPreview() {
  if (window.innerWidth >= FRAME_MIN_WINDOW_WIDTH) {
    registerRootComponent(PhoneFrame);
  } else {
    startApp();
  }
}
