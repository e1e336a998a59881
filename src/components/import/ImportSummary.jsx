import { ScrollView, StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { SectionCard } from "@/components/common/SectionCard";
import { ReportSection } from "@/components/sync/ReportSection";
import { SPACING } from "@/constants/theme";
import { describeReport } from "@/domain/sync/statusText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";
import { MagnetCluster } from "./MagnetCluster";

function CountCard({ icon, label }) {
  return (
    <SectionCard style={styles.count}>
      <AppIcon name={icon} color="primary" />
      <AppText variant="bodyStrong">{label}</AppText>
    </SectionCard>
  );
}

export function ImportSummary({ summary: { magnetCount, boardCount, report } }) {
  const translator = useTranslation();
  const { t } = translator;
  const outcome = describeReport(translator, report).length === 0 ? "complete" : "incomplete";
  const title = t(`import.${outcome}.title`);
  useAnnouncement(title);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MagnetCluster />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t(`import.${outcome}.message`)}
        </AppText>
      </View>
      <View style={styles.counts}>
        <CountCard
          icon="view-grid-outline"
          label={t("common.magnetCount", { count: magnetCount })}
        />
        <CountCard icon="fridge-outline" label={t("import.boardCount", { count: boardCount })} />
      </View>
      <ReportSection report={report} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.xl, padding: SPACING.lg },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  counts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  count: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
