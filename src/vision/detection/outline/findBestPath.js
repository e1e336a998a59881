// The path is extended past both ends by this many rows, which makes its ends meet.
const OVERLAP_ROW_COUNT = 12;

/**
 * Picks one column in each of the cyclic `scoreRows`, maximising the total score minus
 * `stepPenalty` for each column moved between neighbouring rows (the Viterbi algorithm).
 */
export function findBestPath(scoreRows, stepPenalty) {
  const rows = [
    ...scoreRows.slice(-OVERLAP_ROW_COUNT),
    ...scoreRows,
    ...scoreRows.slice(0, OVERLAP_ROW_COUNT),
  ];
  const columnCount = rows[0].length;
  const totals = new Float64Array(columnCount);
  const origins = new Uint8Array(rows.length * columnCount);
  rows.forEach((scores, rowIndex) => {
    // A sweep in each direction finds every column's best origin in the previous row.
    const start = rowIndex * columnCount;
    let best = -Infinity;
    let origin = 0;
    for (let column = 0; column < columnCount; column += 1) {
      best -= stepPenalty;
      if (totals[column] >= best) {
        best = totals[column];
        origin = column;
      }
      totals[column] = best;
      origins[start + column] = origin;
    }
    for (let column = columnCount - 1; column >= 0; column -= 1) {
      best -= stepPenalty;
      if (totals[column] >= best) {
        best = totals[column];
        origin = origins[start + column];
      }
      totals[column] = best + scores[column];
      origins[start + column] = origin;
    }
  });

  const path = [totals.indexOf(Math.max(...totals))];
  for (let rowIndex = rows.length - 1; rowIndex > 0; rowIndex -= 1) {
    path.push(origins[rowIndex * columnCount + path.at(-1)]);
  }
  return path.reverse().slice(OVERLAP_ROW_COUNT, -OVERLAP_ROW_COUNT);
}
