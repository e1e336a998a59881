import Animated, { ZoomIn } from "react-native-reanimated";
import { CheckMark } from "@/components/common/CheckMark";
import { ListRow } from "@/components/common/ListRow";
import { ListSection } from "@/components/common/ListSection";
import { FREE_MAGNET_LIMIT } from "@/constants/limits";
import { useTranslation } from "@/hooks/useTranslation";

const CHECK_MARK_STAGGER_MS = 120;
const BENEFIT_ICONS = {
  magnets: "infinity",
  boards: "fridge-outline",
  backgrounds: "image-outline",
};

export function BenefitList({ isUnlocked }) {
  const { t } = useTranslation();

  return (
    <ListSection>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon], index) => (
        <ListRow
          key={benefit}
          icon={icon}
          title={t(`upgrade.benefits.${benefit}.title`)}
          subtitle={t(`upgrade.benefits.${benefit}.detail`, { limit: FREE_MAGNET_LIMIT })}
          trailing={
            isUnlocked && (
              <Animated.View entering={ZoomIn.delay(index * CHECK_MARK_STAGGER_MS)}>
                <CheckMark isChecked />
              </Animated.View>
            )
          }
        />
      ))}
    </ListSection>
  );
}
