// shapes has { color, pathData } items. Returns { [color]: path data }, which draws as one native view per colour instead of one per shape.
export function mergePathsByColor(shapes) {
  const pathsByColor = {};
  for (const { color, pathData } of shapes) pathsByColor[color] = (pathsByColor[color] ?? "") + pathData;
  return pathsByColor;
}
