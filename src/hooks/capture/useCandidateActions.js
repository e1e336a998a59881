import { useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { useTranslation } from "@/hooks/useTranslation";
import { useCaptureStore } from "@/stores/captureStore";
import { hideSnackbarMessage, showSnackbarMessage } from "@/stores/snackbarStore";

export function useCandidateActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useCaptureStore((state) => state.session);

  function toggleCandidate({ id, isSelected }) {
    selectionAsync();
    session.setSelected([id], !isSelected);
  }

  function removeCandidate({ id }) {
    const restoreCandidate = session.removeCandidate(id);
    showSnackbarMessage(t("review.removed"), {
      label: t("review.undo"),
      onPress: restoreCandidate,
    });
  }

  function adjustCandidate({ id }) {
    hideSnackbarMessage();
    navigation.navigate("Adjust", { candidateId: id });
  }

  return { toggleCandidate, removeCandidate, adjustCandidate };
}
