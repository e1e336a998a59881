import { useNavigation } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { useCaptureStore } from "@/stores/captureStore";

export function useCandidateActions() {
  const navigation = useNavigation();
  const session = useCaptureStore((state) => state.session);

  function toggleCandidate({ id, isSelected }) {
    selectionAsync();
    session.setSelected([id], !isSelected);
  }

  function removeCandidate({ id }) {
    session.removeCandidate(id);
  }

  function adjustCandidate({ id }) {
    navigation.navigate("Adjust", { candidateId: id });
  }

  return { toggleCandidate, removeCandidate, adjustCandidate };
}
