const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** An edit inserts, deletes or replaces a letter, or transposes two adjacent letters. */
function isWithinEditDistance(left: string, right: string, maxDistance: number): boolean {
  if (left === right) return true;
  if (maxDistance === 0) return false;
  const lengthDifference = left.length - right.length;
  if (lengthDifference > maxDistance || lengthDifference < -maxDistance) return false;

  let index = 0;
  while (left[index] === right[index]) index += 1;

  const compareRemainders = (leftOffset: number, rightOffset: number) =>
    isWithinEditDistance(
      left.slice(index + leftOffset),
      right.slice(index + rightOffset),
      maxDistance - 1,
    );
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    compareRemainders(1, 1) ||
    compareRemainders(1, 0) ||
    compareRemainders(0, 1) ||
    (isTransposed && compareRemainders(2, 2))
  );
}

/** Short texts get fewer edits: two edits would turn "vape" into "grape". */
export function isSimilarSpelling(left: string, right: string): boolean {
  const { length } = left.length < right.length ? left : right;
  if (length < MIN_LENGTH_FOR_ONE_EDIT) return left === right;
  return isWithinEditDistance(left, right, length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2);
}
