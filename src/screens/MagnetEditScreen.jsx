import { Screen } from "@/components/common/Screen";

export function MagnetEditScreen() {
  return <Screen />;
}
