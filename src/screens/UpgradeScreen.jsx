import { Screen } from "@/components/common/Screen";

export function UpgradeScreen() {
  return <Screen />;
}
