import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";

/** Says why no photo arrived. `deniedOrigin` is set when the cause is a denied permission. */
export function CaptureFailure({ error, deniedOrigin }) {
  const { t, translateError } = useTranslation();
  const message = translateError(error);
  useAnnouncement(message);

  return (
    <EmptyPlaceholder
      illustration={deniedOrigin ? "permission" : "error"}
      title={t(deniedOrigin ? `capture.${deniedOrigin}.deniedTitle` : "capture.failedTitle")}
      message={message}
    />
  );
}
