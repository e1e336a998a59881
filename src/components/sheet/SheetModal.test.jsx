import BottomSheet from "@gorhom/bottom-sheet";
import { act, renderAsync, screen } from "@testing-library/react-native";
import { AppThemeProvider } from "@/contexts/AppThemeContext";
import { SheetModal } from "./SheetModal";

async function openSheet() {
  const onClose = jest.fn();
  const createSheet = (isVisible) => (
    <SheetModal isVisible={isVisible} title="Language" onClose={onClose} />
  );
  await renderAsync(createSheet(true), { wrapper: AppThemeProvider });
  return {
    onClose,
    libraryCallbacks: screen.UNSAFE_getByType(BottomSheet).props,
    setIsVisible: (isVisible) => screen.rerenderAsync(createSheet(isVisible)),
  };
}

function finishAnimation() {
  return act(() => jest.runOnlyPendingTimersAsync());
}

beforeEach(() => jest.useFakeTimers());

test("a closed sheet unmounts even if the library never reports it", async () => {
  const { setIsVisible } = await openSheet();

  await setIsVisible(false);
  await finishAnimation();

  expect(screen.queryByText("Language", { includeHiddenElements: true })).toBeNull();
});

test("a sheet that reopens while closing stays open", async () => {
  const { libraryCallbacks, setIsVisible } = await openSheet();
  await setIsVisible(false);

  await setIsVisible(true);
  await act(async () => libraryCallbacks.onClose());
  await finishAnimation();

  expect(screen.getByText("Language")).toBeOnTheScreen();
});

test("a dismissal calls onClose when its animation starts", async () => {
  const { libraryCallbacks, onClose } = await openSheet();

  await act(async () => libraryCallbacks.onAnimate(0, -1));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet that its owner has closed does not call onClose", async () => {
  const { libraryCallbacks, onClose, setIsVisible } = await openSheet();

  await setIsVisible(false);
  await act(async () => libraryCallbacks.onClose());

  expect(onClose).not.toHaveBeenCalled();
});
