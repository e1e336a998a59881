import { useEffect } from "react";
import { AppButton } from "@/components/button/AppButton";
import { AppText } from "@/components/common/AppText";
import { COMPACT_FONT_SCALE } from "@/constants/theme";
import { useCollectorPrice } from "@/hooks/upgrade/useCollectorPrice";
import { useTranslation } from "@/hooks/useTranslation";
import { PurchaseNotice } from "./PurchaseNotice";

// A refund has reversed a success that is seen here. The offline notice follows the price instead.
const OUTCOMES_WITHOUT_NOTICE = [null, "success", "restored", "offline"];
const PRICE_NOTICES = { offline: "offline", failed: "priceUnavailable" };
const BUY_LABELS = {
  loading: "upgrade.loadingPrice",
  success: "upgrade.buy",
  offline: "upgrade.priceUnavailable",
  failed: "upgrade.priceUnavailable",
};

export function PurchaseActions({ runningAction, outcome, runAction }) {
  const { t } = useTranslation();
  const { priceStatus, price, reloadPrice } = useCollectorPrice();
  const priceNotice = PRICE_NOTICES[priceStatus];
  const notice = OUTCOMES_WITHOUT_NOTICE.includes(outcome) ? priceNotice : outcome;
  const isBuying = runningAction === "buy";
  const isRestoring = runningAction === "restore";

  useEffect(() => {
    if (outcome === "offline") {
      reloadPrice();
    }
  }, [outcome, reloadPrice]);

  return (
    <>
      {notice ? (
        <PurchaseNotice kind={notice} onRetry={priceNotice && reloadPrice} />
      ) : (
        <AppText
          variant="footnote"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t("upgrade.terms")}
        </AppText>
      )}
      <AppButton
        label={t(isBuying ? "upgrade.purchasing" : BUY_LABELS[priceStatus], { price })}
        isLoading={isBuying || priceStatus === "loading"}
        disabled={isRestoring || priceStatus !== "success"}
        onPress={() => runAction("buy")}
      />
      <AppButton
        variant="text"
        label={t(isRestoring ? "upgrade.restoring" : "upgrade.restore")}
        isLoading={isRestoring}
        disabled={isBuying || priceStatus === "offline"}
        onPress={() => runAction("restore")}
      />
    </>
  );
}
