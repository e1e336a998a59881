import { screen, waitFor } from "@testing-library/react-native";
import { SCHEME_COLORS } from "@/constants/theme";
import { createTestServices } from "../../test/factories";
import { openTab, pressControl, renderOnboardedApp } from "../../test/renderApp";

async function openSettings() {
  await renderOnboardedApp(await createTestServices());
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
