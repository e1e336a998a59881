import { Screen } from "@/components/common/Screen";

export function MagnetDetailScreen() {
  return <Screen />;
}
