import { Screen } from "@/components/common/Screen";

export function AdjustScreen() {
  return <Screen />;
}
