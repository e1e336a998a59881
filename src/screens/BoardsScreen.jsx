import { Screen } from "@/components/common/Screen";

export function BoardsScreen() {
  return <Screen />;
}
