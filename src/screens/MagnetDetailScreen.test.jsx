import { act, screen } from "@testing-library/react-native";
import { useCollectionStore } from "@/stores/collectionStore";
import { createTestBoard, createTestMagnet, createTestServices } from "../../test/factories";
import { pickDate } from "../../test/pickDate";
import { doubleTapControl, pressControl, renderOnboardedApp } from "../../test/renderApp";

async function openDetail(fields) {
  const services = await createTestServices();
  await createTestMagnet(services, fields);
  await createTestBoard(services);
  await renderOnboardedApp(services);
  await pressControl(/^Colosseum/);
}

test("a price in yen keeps its decimals", async () => {
  await openDetail({ price: 660.5, currency: "JPY" });

  expect(await screen.findByLabelText("Price: ¥660.50")).toBeOnTheScreen();
});

test("a price of 0 is shown as a price", async () => {
  await openDetail({ price: 0, currency: "EUR" });

  expect(await screen.findByLabelText("Price: €0")).toBeOnTheScreen();
});

test("Add date opens the form at its date picker", async () => {
  await openDetail();

  await pickDate("Add date", new Date(2001, 8, 3));
  await pressControl("Save");

  await screen.findByRole("heading", { name: "Colosseum" });
  expect(screen.getByLabelText("Date: September 3, 2001")).toBeOnTheScreen();
});

test("Add to board lists the chosen board", async () => {
  await openDetail();

  await pressControl("Add to board");
  await pressControl(/^Kitchen/);

  expect(await screen.findByRole("heading", { name: "On 1 board" })).toBeOnTheScreen();
});

test("Delete warns that the magnet leaves every board", async () => {
  await openDetail();

  await pressControl("Delete");

  expect(await screen.findByText(/every board/)).toBeOnTheScreen();
});

test("the second tap of a double tap on Delete does not confirm", async () => {
  await openDetail();

  await doubleTapControl("Delete");

  expect(useCollectionStore.getState().magnets.size).toBe(1);
});

test("a confirmed deletion returns to the Library", async () => {
  await openDetail();

  await pressControl("Delete");
  await pressControl("Delete");

  expect(await screen.findByRole("heading", { name: "No magnets yet" })).toBeOnTheScreen();
});

test("a magnet that leaves the collection while open is reported as gone", async () => {
  await openDetail();

  await act(async () => useCollectionStore.setState({ magnets: new Map() }));

  expect(await screen.findByRole("heading", { name: "This magnet is gone" })).toBeOnTheScreen();
});
