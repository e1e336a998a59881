import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { applyAppearance } from "@/adapters/appearance";
import { NativeDatePicker } from "@/adapters/datePicker/NativeDatePicker";
import { App } from "@/App";
import { hideSnackbarMessage } from "@/stores/snackbarStore";

/** Renders the whole app on `adapters`, as at launch, and waits for its first screen. */
export async function renderApp(adapters) {
  hideSnackbarMessage();
  render(<App adapters={{ applyAppearance, DatePicker: NativeDatePicker, ...adapters }} />);
  await screen.findAllByRole("heading");
}

/** Renders the app on the data of `services`, past onboarding. */
export async function renderOnboardedApp(services) {
  await services.settings.updateSettings({ onboardingCompleted: true });
  await renderApp(services.adapters);
}

function isTouchable(element) {
  const { pointerEvents } = StyleSheet.flatten(element.props.style) ?? {};
  return pointerEvents !== "none" && (element.parent === null || isTouchable(element.parent));
}

function expectPressable(control) {
  expect(control).toBeEnabled();
  expect(isTouchable(control)).toBe(true);
}

async function firePress(control) {
  // The handler's promise is not awaited, because it can stay pending until a later press.
  await act(async () => {
    fireEvent.press(control);
  });
}

/**
 * Presses the control once it is enabled and touchable. `userEvent.press` would hold it on a real
 * timer, and lose the press to a long press or a re-render when the machine is busy.
 */
function pressWhenReady(getControl) {
  return waitFor(() => {
    const control = getControl();
    expectPressable(control);
    return firePress(control);
  });
}

export function pressControl(name, role = "button") {
  return pressWhenReady(() => screen.getByRole(role, { name }));
}

/** Presses the button `name`, then whichever button has that name next. Use it as the last step. */
export async function doubleTapControl(name) {
  const getButton = () => screen.getByRole("button", { name });
  await waitFor(() => expectPressable(getButton()));
  // However busy the machine is, no timeout that the first press starts may end before the second.
  const setTimeoutSpy = jest.spyOn(global, "setTimeout").mockReturnValue(0);
  try {
    await firePress(getButton());
    if (isTouchable(getButton())) {
      await firePress(getButton());
    }
  } finally {
    setTimeoutSpy.mockRestore();
  }
}

export function openTab(name) {
  return pressWhenReady(() => screen.getByLabelText(name));
}

/** Replaces the text of the field that is labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
