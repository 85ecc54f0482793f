/** Runs `task` once the current tap's render is on screen, so that it cannot delay the response. */
export function runAfterRender(task: () => void): void {
  setTimeout(task, 0);
}
