import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function UpgradeScreen() {
  return (
    <Screen>
      <ScreenHeader title="Upgrade" />
    </Screen>
  );
}
