/* In a browser a row that takes a swipe would claim every touch, and History would not scroll. */
[data-testid="history"] * {
  touch-action: pan-y !important;
}
