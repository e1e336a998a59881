import times from "lodash/times";
import { useCallback, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { useIsCompactHeight } from "@/hooks/capture/useIsCompactHeight";
import { CandidateCard, CARD_OVERHANG } from "./CandidateCard";
import { PulsingPlaceholder } from "./PulsingPlaceholder";

// At these widths the last card in view is cut off, which shows that the strip scrolls.
const CARD_SIZE = { width: 132, height: 152 };
const COMPACT_CARD_SIZE = { width: 104, height: 100 };
const SKELETON_CARD_COUNT = 3;

function useCardSize() {
  return useIsCompactHeight() ? COMPACT_CARD_SIZE : CARD_SIZE;
}

export function CandidateStripSkeleton() {
  const cardSize = useCardSize();

  return (
    <View style={styles.skeleton}>
      {times(SKELETON_CARD_COUNT, (index) => (
        <PulsingPlaceholder key={index} {...cardSize} />
      ))}
    </View>
  );
}

/** The candidates' cards. It scrolls to the card at `revealedIndex` whenever that changes. */
export function CandidateStrip({ candidates, revealedIndex }) {
  const scrollViewRef = useRef(null);
  const cardSize = useCardSize();
  const revealedOffset = Math.max(0, (revealedIndex - 1) * (cardSize.width + CARD_OVERHANG));

  const scrollToRevealedCard = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: revealedOffset });
  }, [revealedOffset]);
  useEffect(scrollToRevealedCard, [scrollToRevealedCard]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      onLayout={scrollToRevealedCard}
    >
      {candidates.map((candidate) => (
        <CandidateCard key={candidate.id} candidate={candidate} size={cardSize} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  skeleton: {
    flexDirection: "row",
    gap: CARD_OVERHANG,
    paddingLeft: SPACING.lg,
    paddingTop: CARD_OVERHANG,
    paddingBottom: SPACING.xs,
    overflow: "hidden",
  },
});
