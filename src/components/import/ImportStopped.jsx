import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";

// The codes that have a title and a message of their own.
const ILLUSTRATION_NAMES = {
  cancelled: "cloud",
  cloudOffline: "offline",
  cloudNoAccount: "cloud",
  cloudEmpty: "noMatches",
};

/** Explains why the import did not start or did not finish. */
export function ImportStopped({ errorCode }) {
  const { t, translateError } = useTranslation();
  const illustration = ILLUSTRATION_NAMES[errorCode];
  const content = illustration
    ? {
        illustration,
        title: t(`import.stopped.${errorCode}.title`),
        message: t(`import.stopped.${errorCode}.message`),
      }
    : {
        illustration: "error",
        title: t("import.failedTitle"),
        message: translateError({ code: errorCode }),
      };
  useAnnouncement(content.title);

  return <EmptyPlaceholder {...content} />;
}
