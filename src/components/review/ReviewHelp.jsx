import { useState } from "react";
import { IconButton } from "@/components/button/IconButton";
import { ListRow } from "@/components/common/ListRow";
import { SheetModal } from "@/components/sheet/SheetModal";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { useTranslation } from "@/hooks/useTranslation";
import { TOOL_ICONS } from "./MarkingTools";

const TOPIC_ICONS = { select: "check-circle-outline", adjust: "crop-rotate", ...TOOL_ICONS };

export function ReviewHelp() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const title = t("review.help.title");

  return (
    <>
      <IconButton icon="help-circle-outline" label={title} onPress={() => setIsVisible(true)} />
      <SheetModal isVisible={isVisible} title={title} onClose={() => setIsVisible(false)}>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`review.help.${topic}.title`)}
            subtitle={t(`review.help.${topic}.message`, { limit: MAX_CANDIDATE_COUNT })}
          />
        ))}
      </SheetModal>
    </>
  );
}
