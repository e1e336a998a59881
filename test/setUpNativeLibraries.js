import "react-native-gesture-handler/jestSetup";
import "@testing-library/react-native/dont-cleanup-after-each";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-navigation-bar", () => ({ NavigationBar: () => null }));
// jest-expo keeps files in memory only for the current API, so the legacy calls are routed to it.
jest.mock("expo-file-system/legacy", () => {
  const { Directory, File } = jest.requireActual("expo-file-system");
  return {
    readDirectoryAsync: async (uri) => new Directory(uri).list().map(({ name }) => name),
    deleteAsync: async (uri) => new File(uri).exists && new File(uri).delete(),
  };
});
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The date picker requires these Android modules on import. pickDate.js answers the first.
Object.assign(NativeModules, {
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The automatic cleanup yields first, which lets a timer update the app outside `act`.
afterEach(cleanupAsync);
