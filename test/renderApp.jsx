import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { NativeDatePicker } from "@/adapters/datePicker/NativeDatePicker";
import { App } from "@/App";
import { hideSnackbarMessage } from "@/stores/snackbarStore";

/** Renders the whole app on `adapters`, as at launch, and waits for its first screen. */
export async function renderApp(adapters) {
  hideSnackbarMessage();
  render(<App adapters={{ DatePicker: NativeDatePicker, ...adapters }} />);
  await screen.findAllByRole("heading");
}

/** Renders the app on the data of `services`, past onboarding. */
export async function renderOnboardedApp(services) {
  await services.settings.updateSettings({ onboardingCompleted: true });
  await renderApp(services.adapters);
}

export async function pressControl(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name) {
  // On a busy machine, `userEvent.press` can last long enough to count as a long press.
  fireEvent.press(await screen.findByLabelText(name));
}

/** Replaces the text of the field that is labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
