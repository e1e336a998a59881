import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function CaptureScreen() {
  return (
    <Screen>
      <ScreenHeader title="Capture" />
    </Screen>
  );
}
