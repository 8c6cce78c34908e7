/** Whether each word of `searchText` occurs in `text`, ignoring case, as in the server's lists. */
export function matchesSearch(text: string, searchText: string): boolean {
  const lowerCaseText = text.toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every(word => lowerCaseText.includes(word));
}

export function matchesMachineSearch(
  machine: {name: string; locationText: string},
  searchText: string,
): boolean {
  return matchesSearch(`${machine.name} ${machine.locationText}`, searchText);
}
