import { screen } from "@testing-library/react-native";
import { createTestServices } from "../../../test/factories";
import { openTab, pressControl, renderOnboardedApp } from "../../../test/renderApp";

/** Starts in the English Library, then chooses `languageName` in Settings. */
async function changeLanguage(languageName) {
  await renderOnboardedApp(await createTestServices());
  await openTab("Settings");
  await pressControl(/^Language/);
  await pressControl(languageName, "radio");
}

test("a language change applies at once to the header", async () => {
  await changeLanguage("日本語");

  expect(await screen.findByRole("heading", { name: "設定" })).toBeOnTheScreen();
});

test("a language change applies at once to each tab's text and accessibility label", async () => {
  await changeLanguage("Español");

  for (const label of ["Biblioteca", "Tableros", "Ajustes"]) {
    expect(await screen.findByLabelText(label)).toHaveTextContent(label, { exact: false });
  }
});

test("a language change applies to a screen that was already mounted", async () => {
  await changeLanguage("한국어");

  await openTab("보관함");

  expect(await screen.findByRole("heading", { name: "보관함" })).toBeOnTheScreen();
  expect(screen.getByText("아직 마그넷이 없어요")).toBeOnTheScreen();
});
