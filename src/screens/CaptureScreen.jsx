import { Screen } from "@/components/common/Screen";

export function CaptureScreen() {
  return <Screen />;
}
