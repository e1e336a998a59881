import { createTestEditor } from "../../test/createTestEditor";
import { createBoardEditor } from "./boardEditorStore";

let services, boardId, magnetIds, saveErrors, editor, disconnectEditor, writtenPlacements;

beforeEach(async () => {
  ({ services, boardId, magnetIds, saveErrors, editor, disconnectEditor } =
    await createTestEditor(30));
  writtenPlacements = [];
  services.collection.subscribe(({ placement }) => writtenPlacements.push(...placement));
  jest.useFakeTimers();
});

afterEach(async () => {
  await disconnectEditor();
  jest.useRealTimers();
});

const moveMagnet = (x) => editor.endGesture(magnetIds[0], { x });
const setReadOnly = (isReadOnly) => services.queryRows(`PRAGMA query_only = ${isReadOnly}`);

test("one placement is written 500 ms after the last gesture", async () => {
  moveMagnet(0.2);
  await jest.advanceTimersByTimeAsync(300);
  moveMagnet(0.3);

  await jest.advanceTimersByTimeAsync(499);
  expect(writtenPlacements).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(writtenPlacements).toMatchObject([{ magnetId: magnetIds[0], x: 0.3 }]);
});

test("nothing is written while a gesture is in progress", async () => {
  moveMagnet(0.2);
  editor.beginGesture();
  await jest.advanceTimersByTimeAsync(2000);
  expect(writtenPlacements).toEqual([]);

  editor.endGesture(null, null);
  await jest.advanceTimersByTimeAsync(500);
  expect(writtenPlacements).toHaveLength(1);
});

test("closing the editor saves at once", async () => {
  moveMagnet(0.2);

  await disconnectEditor();

  expect(writtenPlacements).toMatchObject([{ x: 0.2 }]);
});

test("an edit made during a write is written next", async () => {
  const unsubscribe = services.collection.subscribe(() => moveMagnet(0.3));
  moveMagnet(0.2);
  await editor.flushEdits();
  unsubscribe();

  await jest.advanceTimersByTimeAsync(500);

  expect(writtenPlacements).toMatchObject([{ x: 0.2 }, { x: 0.3 }]);
});

test("a board deleted elsewhere is not reported as a failed save", async () => {
  moveMagnet(0.2);
  await services.boards.deleteBoard(boardId);

  await editor.flushEdits();

  expect(saveErrors).toEqual([]);
});

describe("after a failed write", () => {
  beforeEach(async () => {
    await setReadOnly(true);
    moveMagnet(0.2);
    await editor.flushEdits();
  });

  test("the error is reported and the arrangement stays", () => {
    expect(saveErrors).toHaveLength(1);
    expect(editor.store.getState().entries[0].transform.x).toBe(0.2);
  });

  test("a retry writes the edit and clears the error", async () => {
    await setReadOnly(false);

    await editor.flushEdits();

    expect(writtenPlacements).toMatchObject([{ x: 0.2 }]);
    expect(editor.store.getState().hasSaveError).toBe(false);
  });

  test("the edit is still there when the board reopens", async () => {
    await disconnectEditor();

    const { store } = createBoardEditor({ boardId, services });

    expect(store.getState().entries[0].transform.x).toBe(0.2);
  });
});
