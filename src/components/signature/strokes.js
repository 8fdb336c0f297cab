// A stroke is an array of {x, y} points, in the pad's coordinates.

const MIN_INK_LENGTH = 60;
const MIN_INK_EXTENT = 30;

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Returns SVG path data that curves through the midpoints of the stroke's segments. */
export function buildStrokePath(points) {
  const curves = points.slice(1).map((point, index) => {
    const control = points[index];
    const midpoint = { x: (control.x + point.x) / 2, y: (control.y + point.y) / 2 };
    return `Q${formatPoint(control)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}L${formatPoint(points.at(-1))}`;
}

function getStrokeLength(points) {
  return points
    .slice(1)
    .reduce(
      (length, point, index) =>
        length + Math.hypot(point.x - points[index].x, point.y - points[index].y),
      0,
    );
}

/** Returns the smallest rectangle that holds strokes, grown by margin on each side. */
export function getInkBounds(strokes, margin = 0) {
  const xValues = strokes.flat().map((point) => point.x);
  const yValues = strokes.flat().map((point) => point.y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return {
    x,
    y,
    width: Math.max(...xValues) + margin - x,
    height: Math.max(...yValues) + margin - y,
  };
}

/** Dots, a short dash and a scribble within a small area are not a signature. */
export function isSignature(strokes) {
  const inkLength = strokes.reduce((length, stroke) => length + getStrokeLength(stroke), 0);
  if (inkLength < MIN_INK_LENGTH) return false;
  const { width, height } = getInkBounds(strokes);
  return Math.max(width, height) >= MIN_INK_EXTENT;
}
