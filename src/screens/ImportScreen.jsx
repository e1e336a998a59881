import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function ImportScreen() {
  return (
    <Screen>
      <ScreenHeader title="Import" />
    </Screen>
  );
}
