export const countChanges = (count: number): string =>
  count === 1 ? '1 change' : `${count} changes`;
