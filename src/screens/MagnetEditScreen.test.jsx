import { screen } from "@testing-library/react-native";
import { createTestMagnet, createTestServices } from "../../test/factories";
import { pickDate } from "../../test/pickDate";
import {
  doubleTapControl,
  enterText,
  pressControl,
  renderOnboardedApp,
} from "../../test/renderApp";

function findHeading(name) {
  return screen.findByRole("heading", { name });
}

describe("one magnet", () => {
  async function openForm(fields, settings) {
    const services = await createTestServices({ settings });
    const { id: magnetId } = await createTestMagnet(services, fields);
    await renderOnboardedApp(services);
    await pressControl(/^Colosseum/);
    await pressControl("Edit");

    async function saveForm() {
      await pressControl("Save");
      await screen.findByRole("button", { name: "Re-crop" });
      return services.magnets.getMagnet(magnetId);
    }
    return { services, magnetId, saveForm };
  }

  test("a typed price is saved in the last currency used", async () => {
    const { saveForm } = await openForm({}, { lastCurrency: "SEK" });

    await enterText("Price", "1.200,50");

    expect(await saveForm()).toMatchObject({ price: 1200.5, currency: "SEK" });
  });

  test("a typed currency sign sets the currency", async () => {
    const { saveForm } = await openForm({}, { lastCurrency: "SEK" });

    await enterText("Price", " €4.5 ");

    expect(await saveForm()).toMatchObject({ price: 4.5, currency: "EUR" });
  });

  test("a currency found by its country becomes the last one used", async () => {
    const { services, saveForm } = await openForm({ price: 40, currency: "EUR" });

    await pressControl("Currency: EUR");
    await enterText("Search currency or country", "thailand");
    await pressControl(/Thai Baht/, "radio");
    await saveForm();

    const { settings } = await createTestServices({ adapters: services.adapters });
    expect(settings.getSettings().lastCurrency).toBe("THB");
  });

  test("an invalid price gets a message and stays as typed", async () => {
    await openForm();

    await enterText("Price", "4.999");
    await pressControl("Save");

    expect(await screen.findByText("Use at most two decimals.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("4.999");
  });

  test("a name over the limit is counted and not cut", async () => {
    await openForm();

    await enterText("Name", "🗼".repeat(81));

    expect(await screen.findByText("81 / 80")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("🗼".repeat(81));
  });

  test("a date picked late in the evening keeps its day", async () => {
    const { saveForm } = await openForm();

    await pickDate("Date", new Date(1987, 11, 31, 23, 59));

    expect(await saveForm()).toMatchObject({ purchaseDate: "1987-12-31" });
  });

  test("a date in the future gets a message", async () => {
    await openForm();

    await pickDate("Date", new Date(2999, 0, 1));
    await pressControl("Save");

    expect(await screen.findByText("The date can’t be in the future.")).toBeOnTheScreen();
  });

  test("a date can be cleared", async () => {
    const { saveForm } = await openForm({ purchaseDate: "2023-05-12" });

    await pressControl("Clear date");

    expect(await saveForm()).toMatchObject({ purchaseDate: null });
  });

  test("saving keeps a field that changed in the database meanwhile", async () => {
    const { services, magnetId, saveForm } = await openForm();
    await services.magnets.updateMagnets([magnetId], { story: "From the other phone" });

    await enterText("Place", "Rome");

    expect(await saveForm()).toMatchObject({ place: "Rome", story: "From the other phone" });
  });

  test("a failed save is reported and keeps the text", async () => {
    const { services } = await openForm();
    await enterText("Story", "In the rain");
    await services.queryRows(
      `CREATE TRIGGER failWrite BEFORE UPDATE OF story ON magnets
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );

    await pressControl("Save");

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Story")).toHaveDisplayValue("In the rain");
  });

  test("leaving with unsaved edits asks first", async () => {
    await openForm();
    await enterText("Story", "In the rain");

    await pressControl("Close");

    expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a captured batch", () => {
  async function captureBatch() {
    const services = await createTestServices();
    services.adapters.photoSource.takenOn = "2024-04-02";
    await renderOnboardedApp(services);
    await pressControl("Capture");
    await pressControl("Take a photo");
    await pressControl("Save selected (2)");
    await findHeading("Magnet 1 of 2");

    return async function listSavedValues(column) {
      await findHeading("Library");
      const rows = await services.queryRows("SELECT * FROM magnets ORDER BY createdAt DESC");
      return rows.map((row) => row[column]);
    };
  }

  test("Save and next steps through the magnets", async () => {
    const listSavedValues = await captureBatch();

    await enterText("Name", "Tram");
    await pressControl("Save and next");
    await findHeading("Magnet 2 of 2");
    await enterText("Name", "Tile");
    await pressControl("Save");

    expect(await listSavedValues("name")).toEqual(["Tram", "Tile"]);
  });

  test("a double tap on Save and next advances by one magnet", async () => {
    await captureBatch();

    await doubleTapControl(/^Save/);

    expect(screen.getByRole("heading", { name: "Magnet 2 of 2" })).toBeOnTheScreen();
  });

  test("stepping back shows what was saved", async () => {
    await captureBatch();
    await enterText("Name", "Tram");

    await pressControl("Next magnet");
    await pressControl("Previous magnet");

    await findHeading("Magnet 1 of 2");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tram");
  });

  test("Done saves the open magnet and keeps the rest", async () => {
    const listSavedValues = await captureBatch();

    await enterText("Place", "Lisbon");
    await pressControl("Done");

    expect(await listSavedValues("place")).toEqual(["Lisbon", null]);
  });

  test("the photo's date is not filled in by default", async () => {
    const listSavedValues = await captureBatch();

    await pressControl("Done");

    expect(await listSavedValues("purchaseDate")).toEqual([null, null]);
  });

  test("the batch checkbox applies the photo's date to every magnet", async () => {
    const listSavedValues = await captureBatch();

    await pressControl(/^Photo taken/);
    await pressControl("Use this place and date for all 2", "checkbox");
    await pressControl("Done");

    expect(await listSavedValues("purchaseDate")).toEqual(["2024-04-02", "2024-04-02"]);
  });
});
