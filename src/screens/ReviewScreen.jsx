import { Screen } from "@/components/common/Screen";
import { CaptureReview } from "@/components/review/CaptureReview";
import { RecropReview } from "@/components/review/RecropReview";
import { ReviewFailure } from "@/components/review/ReviewFailure";
import { useReviewSession } from "@/hooks/capture/useReviewSession";
import { useCaptureStore } from "@/stores/captureStore";

export function ReviewScreen({ route }) {
  const magnetId = route.params?.magnetId;
  const error = useCaptureStore((state) => state.error);
  useReviewSession(magnetId);
  const review = magnetId ? <RecropReview magnetId={magnetId} /> : <CaptureReview />;

  return <Screen>{error ? <ReviewFailure error={error} /> : review}</Screen>;
}
