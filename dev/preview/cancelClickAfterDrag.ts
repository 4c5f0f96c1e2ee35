// A phone cancels a tap once the touch becomes a swipe. A browser still sends the mouse's click.
const MAX_TAP_DISTANCE = 14;
let startX = 0;

addEventListener('pointerdown', event => (startX = event.clientX), { capture: true });
addEventListener(
  'click',
  event => {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
      event.stopPropagation();
  },
  { capture: true },
);
