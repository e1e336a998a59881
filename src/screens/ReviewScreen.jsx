import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";

export function ReviewScreen() {
  return (
    <Screen>
      <ScreenHeader title="Review" />
    </Screen>
  );
}
