import { AppButton } from "@/components/button/AppButton";
import { EmptyPlaceholder } from "@/components/common/EmptyPlaceholder";
import { Screen } from "@/components/common/Screen";
import { useTranslation } from "@/hooks/useTranslation";

/** Replaces the whole app. `kind` is "startUp" or "crash". */
export function FailureScreen({ kind, error, onRetry }) {
  const { t, translateError } = useTranslation();

  return (
    <Screen>
      <EmptyPlaceholder
        illustration="error"
        title={t(`failure.${kind}Title`)}
        message={translateError(error, t(`failure.${kind}Message`))}
      >
        <AppButton icon="refresh" label={t("common.retry")} onPress={onRetry} />
      </EmptyPlaceholder>
    </Screen>
  );
}
