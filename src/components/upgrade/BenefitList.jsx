import { CheckMark } from "@/components/common/CheckMark";
import { ListRow } from "@/components/common/ListRow";
import { ListSection } from "@/components/common/ListSection";
import { FREE_MAGNET_LIMIT } from "@/constants/limits";
import { useTranslation } from "@/hooks/useTranslation";

const BENEFIT_ICONS = {
  magnets: "infinity",
  boards: "fridge-outline",
  backgrounds: "image-outline",
};

export function BenefitList({ isUnlocked }) {
  const { t } = useTranslation();

  return (
    <ListSection>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <ListRow
          key={benefit}
          icon={icon}
          title={t(`upgrade.benefits.${benefit}.title`)}
          subtitle={t(`upgrade.benefits.${benefit}.detail`, { limit: FREE_MAGNET_LIMIT })}
          trailing={isUnlocked && <CheckMark isChecked />}
        />
      ))}
    </ListSection>
  );
}
