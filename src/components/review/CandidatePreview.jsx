import { CutoutImage } from "@/components/common/CutoutImage";
import { IconBadge } from "@/components/common/IconBadge";
import { PulsingPlaceholder } from "./PulsingPlaceholder";

export function CandidatePreview({ candidate: { cutout, renderError }, maxWidth, maxHeight }) {
  if (cutout) {
    return <CutoutImage cutout={cutout} maxWidth={maxWidth} maxHeight={maxHeight} />;
  }
  if (renderError) {
    return <IconBadge icon="image-broken-variant" tone="error" />;
  }
  return <PulsingPlaceholder width={maxWidth} height={maxHeight} />;
}
