/** Evaluates the piecewise linear function through `points`, [x, y] pairs sorted by x, at `x`. */
export function interpolateLinearly(points, x) {
  const endIndex = points.findIndex(([pointX]) => pointX >= x);
  if (endIndex === -1) return points.at(-1)[1];
  if (endIndex === 0) return points[0][1];
  const [[startX, startY], [endX, endY]] = [points[endIndex - 1], points[endIndex]];
  return startY + ((x - startX) / (endX - startX)) * (endY - startY);
}
