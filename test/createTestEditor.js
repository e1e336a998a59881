import { createBoardEditor } from "@/stores/boardEditorStore";
import { connectCollectionStore } from "@/stores/collectionStore";
import { createTestBoard, createTestMagnets, createTestServices } from "./factories";

/** Opens an editor on a board of `magnetCount` magnets, all at the centre. */
export async function createTestEditor(magnetCount) {
  const services = await createTestServices({ settings: { collectorUnlocked: true } });
  const magnetIds = (await createTestMagnets(services, magnetCount)).map(({ id }) => id);
  const { id: boardId } = await createTestBoard(services, { magnetIds });
  await connectCollectionStore(services.collection);
  const saveErrors = [];
  const editor = createBoardEditor({
    boardId,
    services,
    onSaveError: (error) => saveErrors.push(error),
  });
  return {
    services,
    boardId,
    magnetIds,
    saveErrors,
    editor,
    disconnectEditor: editor.connectEditor(),
  };
}
