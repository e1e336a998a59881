import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function LibraryScreen() {
  return (
    <Screen>
      <ScreenHeader title="Library" />
    </Screen>
  );
}
