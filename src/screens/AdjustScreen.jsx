import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function AdjustScreen() {
  return (
    <Screen>
      <ScreenHeader title="Adjust" />
    </Screen>
  );
}
