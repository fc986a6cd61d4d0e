export function times<Item>(
  length: number,
  make: (position: number) => Promise<Item>,
): Promise<Item[]> {
  return Promise.all(Array.from({ length }, (_, position) => make(position)));
}
