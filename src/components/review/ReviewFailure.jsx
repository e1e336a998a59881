import { BackButton } from "@/components/button/BackButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { useTranslation } from "@/hooks/useTranslation";
import { LeaveButton } from "./LeaveButton";

export function ReviewFailure({ error }) {
  const { t, translateError } = useTranslation();

  return (
    <>
      <ScreenHeader left={<BackButton />} />
      <EmptyPlaceholder
        illustration={error.code === "originalMissing" ? "cloud" : "error"}
        title={t("review.failedTitle")}
        message={translateError(error)}
      >
        <LeaveButton variant="filled" label={t("review.goBack")} />
      </EmptyPlaceholder>
    </>
  );
}
