import { ListRow } from "@/components/common/ListRow";
import { ListSection } from "@/components/common/ListSection";
import { describeReport } from "@/domain/sync/statusText";
import { useTranslation } from "@/hooks/useTranslation";

const ICONS = {
  missingImages: "image-off-outline",
  missingRecords: "cloud-refresh-outline",
  skippedFiles: "file-alert-outline",
};

/** Names what a pull could not bring. Renders nothing for a complete one. */
export function ReportSection({ report }) {
  const rows = describeReport(useTranslation(), report);

  return rows.length === 0 ? null : (
    <ListSection>
      {rows.map(({ kind, title, subtitle }) => (
        <ListRow key={kind} icon={ICONS[kind]} tone="error" title={title} subtitle={subtitle} />
      ))}
    </ListSection>
  );
}
