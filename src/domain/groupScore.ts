export interface GroupTotals {
  studentDays: number;
  checks: number;
  scoreSum: number;
}

export interface GroupFigures {
  score: number | null;
  participationRate: number | null;
  avgScore: number | null;
}

export const NO_FIGURES: GroupFigures = { score: null, participationRate: null, avgScore: null };

/** Figures need at least this many students besides the viewer, or none at all. */
export const LEAST_OTHERS_SHOWN = 3;

// Equal scores must come out equal whatever order their sums were added in.
const settled = (figure: number): number => Math.round(figure * 1e8) / 1e8;

export function figuresOf({ studentDays, checks, scoreSum }: GroupTotals): GroupFigures {
  if (studentDays === 0) return NO_FIGURES;
  return {
    participationRate: checks / studentDays,
    avgScore: checks === 0 ? null : settled(scoreSum / checks),
    score: settled(scoreSum / studentDays),
  };
}

export const isWithheld = (otherStudents: number): boolean =>
  otherStudents > 0 && otherStudents < LEAST_OTHERS_SHOWN;

/** Best first; groups without a score come last. */
export const byScore = (a: GroupFigures, b: GroupFigures): number =>
  (b.score ?? -1) - (a.score ?? -1);

/** How many of the sorted groups beat a score. Equal scores share the rank after them. */
export function countAbove(sorted: readonly GroupFigures[], score: number | null): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle]?.score ?? -1) > (score ?? -1)) low = middle + 1;
    else high = middle;
  }
  return low;
}
