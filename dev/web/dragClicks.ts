const MAX_CLICK_DISTANCE = 8;

/** A mouse drag ends in a click on the element that moved with it. A finger's drag does not. */
export function suppressClicksAfterDrags(): void {
  let pointerDownX = 0;
  window.addEventListener(
    'pointerdown',
    event => {
      pointerDownX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isFromKeyboard = event.detail === 0;
      if (
        !isFromKeyboard &&
        Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
