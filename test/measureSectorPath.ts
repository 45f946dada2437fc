/** Returns the extent of the vertices of an SVG sector path, in minutes and dial units. */
export function measureSectorPath(path: string) {
  const vertices = [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)(?=[A-Z])/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  const minutes = vertices.map(({ x, y }) => 720 - (720 * Math.atan2(x, y)) / Math.PI);
  return {
    startMin: Math.min(...minutes),
    endMin: Math.max(...minutes),
    outerRadius: Math.max(...vertices.map(({ x, y }) => Math.hypot(x, y))),
  };
}
