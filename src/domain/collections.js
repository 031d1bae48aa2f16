/** `Map.groupBy`, which Hermes lacks. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function sumSizeBytes(files) {
  return files.reduce((total, file) => total + (file.sizeBytes ?? 0), 0);
}
