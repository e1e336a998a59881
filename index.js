import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createPhoneAdapters } from "@/adapters/createPhoneAdapters";
import { App } from "@/App";

const adapters = createPhoneAdapters();

registerRootComponent(() => <App adapters={adapters} />);
