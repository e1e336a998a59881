import { Screen } from "@/components/common/Screen";

export function BoardEditorScreen() {
  return <Screen />;
}
