import { screen, waitFor } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { SCHEME_COLORS } from "@/constants/theme";
import { createTestServices } from "../../test/factories";
import { openTab, pressControl, renderOnboardedApp } from "../../test/renderApp";

async function openSettings(settings) {
  await renderOnboardedApp(await createTestServices({ settings }));
  await openTab("Settings");
}

test("choosing Dark applies the dark colours", async () => {
  await openSettings();

  await pressControl(/^Appearance/);
  await pressControl("Dark", "radio");

  await waitFor(() =>
    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
      color: SCHEME_COLORS.dark.onSurface,
    }),
  );
});

test.each([
  ["Dark", "dark"],
  ["Match device", "unspecified"],
])("choosing %s gives native views the scheme %j", async (optionName, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await openSettings({ appearance: "light" });

  await pressControl(/^Appearance/);
  await pressControl(optionName, "radio");

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme));
});
