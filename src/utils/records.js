// record may be null.
export function isUnreadable(record) {
  return record?.unreadableFields.length > 0;
}
