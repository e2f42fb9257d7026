/**
 * After a touch ends, a browser sends a click to whatever is under the finger by then, such as a sheet that the touch
 * has just opened. A phone does not, so the preview drops the click of a touch that opened a sheet.
 */
export function suppressGhostClicks(): void {
  const countSheets = (): number => document.querySelectorAll('[role="dialog"]').length;
  let initialSheetCount = 0;

  document.addEventListener('touchstart', () => (initialSheetCount = countSheets()), { passive: true, capture: true });
  document.addEventListener(
    'touchend',
    (event) => {
      if (countSheets() > initialSheetCount && event.cancelable) event.preventDefault();
    },
    { capture: true },
  );
}
