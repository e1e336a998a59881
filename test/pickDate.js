import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { pressControl } from "./renderApp";

async function pickOnIos(controlName, timestamp) {
  await pressControl(controlName);
  fireEvent(await screen.findByTestId("date-wheels"), "change", { nativeEvent: { timestamp } });
  await pressControl("Use this date");
}

async function pickOnAndroid(controlName, timestamp) {
  let closeDialog;
  NativeModules.RNCDatePicker.open.mockReturnValueOnce(
    new Promise((resolve) => (closeDialog = resolve)),
  );
  await pressControl(controlName);
  await act(async () => closeDialog({ action: "dateSetAction", timestamp }));
}

/** Presses `controlName`, then answers the phone's own date picker with the local Date `date`. */
export function pickDate(controlName, date) {
  return Platform.select({ ios: pickOnIos, android: pickOnAndroid })(controlName, date.getTime());
}
