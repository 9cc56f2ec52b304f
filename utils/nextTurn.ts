/** Lets the screen draw and take touches in the middle of a long job. No time need pass. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
