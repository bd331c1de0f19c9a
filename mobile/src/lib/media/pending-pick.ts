// Resizing continues after the picker closes. A form submitted meanwhile would lack the photos.
let pendingPick: Promise<void> | undefined;

export function setPendingPick(pick: Promise<void> | undefined): void {
  pendingPick = pick;
}

export async function waitForPendingPick(): Promise<void> {
  await pendingPick;
}
