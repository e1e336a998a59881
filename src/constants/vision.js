/** A photo with more magnets than this yields the largest ones and is reported as truncated. */
export const MAX_CANDIDATE_COUNT = 40;
