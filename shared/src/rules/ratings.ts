/** Visible reviews with one to five stars. */
export type StarCounts = [number, number, number, number, number];

export interface Rating {
  /** 0 while `ratingCount` is 0. */
  ratingAvg: number;
  ratingCount: number;
}

const PRIOR_STARS = 3.5;
const PRIOR_REVIEWS = 5;

export function ratingOf(starCounts: StarCounts): Rating {
  const ratingCount = starCounts.reduce((sum, count) => sum + count, 0);
  const stars = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  // Scaling before dividing keeps halves exact: 87 stars in 20 reviews is 4.4, not 4.3.
  return { ratingAvg: ratingCount ? Math.round((stars * 10) / ratingCount) / 10 : 0, ratingCount };
}

/** The order of lists called "best rated": few reviews pull towards the middle, so one cannot top them. */
export function weightedRating({ ratingAvg, ratingCount }: Rating): number {
  if (!ratingCount) return 0;
  return (ratingAvg * ratingCount + PRIOR_STARS * PRIOR_REVIEWS) / (ratingCount + PRIOR_REVIEWS);
}
