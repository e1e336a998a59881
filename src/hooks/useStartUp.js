import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { getLocales } from "expo-localization";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";
import { FONT_ASSETS } from "@/constants/fonts";
import { selectLanguage } from "@/domain/language";
import { createServices } from "@/services/createServices";
import { connectCollectionStore } from "@/stores/collectionStore";
import { connectSettingsStore, useSettingsStore } from "@/stores/settingsStore";

async function startServices(adapters) {
  const deviceLanguage = selectLanguage(getLocales());
  // A failure to start is reported in this language, because the stored one may be unreadable.
  useSettingsStore.setState({ language: deviceLanguage });
  await loadAsync({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });

  const services = await createServices(adapters, { deviceLanguage });
  connectSettingsStore(services.settings);
  await connectCollectionStore(services.collection);
  return services;
}

/** Loads the fonts and the stored data. `services` and `error` are both null until that ends. */
export function useStartUp(adapters) {
  const [result, setResult] = useState({ services: null, error: null });

  const startUp = useCallback(() => {
    startServices(adapters)
      .then((services) => setResult({ services, error: null }))
      .catch((error) => setResult({ services: null, error }))
      .finally(hideSplashScreen);
  }, [adapters]);

  useEffect(startUp, [startUp]);

  function retryStartUp() {
    setResult({ services: null, error: null });
    startUp();
  }

  return { ...result, retryStartUp };
}
