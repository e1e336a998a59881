import { useState } from "react";
import { BUILTIN_BACKGROUNDS } from "@/constants/backgrounds";
import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFreeSlots } from "@/hooks/useFreeSlots";
import { useTranslation } from "@/hooks/useTranslation";

/** The steps to a new board: Upgrade at the limit, then a `BoardNameDialog` with `dialogProps`. */
export function useBoardCreation(onCreated) {
  const { t } = useTranslation();
  const { boards } = useServices();
  const { recordCount, ensureFreeSlot } = useFreeSlots("board");
  const [isVisible, setIsVisible] = useState(false);
  const [startCreation] = useAsyncAction(async () => setIsVisible(await ensureFreeSlot()));

  async function createBoard(name) {
    // Consecutive boards get different backgrounds, so that their thumbnails are distinct.
    const background = BUILTIN_BACKGROUNDS[recordCount % BUILTIN_BACKGROUNDS.length];
    await onCreated(await boards.createBoard(name, background));
  }

  const dialogProps = {
    isVisible,
    title: t("boards.newBoard"),
    confirmLabel: t("boards.create"),
    onSubmit: createBoard,
    onClose: () => setIsVisible(false),
  };
  return { startCreation, dialogProps };
}
