import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function MagnetDetailScreen() {
  return (
    <Screen>
      <ScreenHeader title="MagnetDetail" />
    </Screen>
  );
}
