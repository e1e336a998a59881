import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function BoardEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="BoardEditor" />
    </Screen>
  );
}
