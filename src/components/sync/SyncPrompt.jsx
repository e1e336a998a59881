import { useServices } from "@/contexts/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useTranslation } from "@/hooks/useTranslation";
import { useSyncStore } from "@/stores/syncStore";
import { ActionRow } from "./ActionRow";

const ICONS = {
  noAccount: "cloud-upload-outline",
  mergeRequired: "call-merge",
  accountChanged: "account-switch-outline",
};

/** The question that blocks sync, with its two answers. */
export function SyncPrompt() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { state, accountId } = useSyncStore();
  const [declinePrompt] = useAsyncAction(sync.disableSync);
  const [acceptPrompt, isAccepting] = useAsyncAction(() =>
    state === "noAccount" ? sync.enableSync() : sync.approveAccount(accountId),
  );

  return (
    <ActionRow
      icon={ICONS[state]}
      title={t(`sync.prompts.${state}.title`)}
      subtitle={t(`sync.prompts.${state}.message`)}
      buttons={[
        { label: t("sync.keepOff"), variant: "tonal", onPress: declinePrompt },
        { label: t(`sync.prompts.${state}.accept`), isLoading: isAccepting, onPress: acceptPrompt },
      ]}
    />
  );
}
