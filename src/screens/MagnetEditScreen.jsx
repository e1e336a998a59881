import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function MagnetEditScreen() {
  return (
    <Screen>
      <ScreenHeader title="MagnetEdit" />
    </Screen>
  );
}
