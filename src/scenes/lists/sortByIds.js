// Items whose id is absent from orderedIds come last, in their original order.
export function sortByIds(items, orderedIds) {
  const getRank = (item) => (orderedIds.includes(item.id) ? orderedIds.indexOf(item.id) : orderedIds.length);
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}
