import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function BoardsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Boards" />
    </Screen>
  );
}
