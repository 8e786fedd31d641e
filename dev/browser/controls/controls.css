.time-wheel {
  --row-height: 36px;
  position: relative;
  box-sizing: border-box;
  width: 72px;
  height: calc(7 * var(--row-height));
  padding-block: calc(3 * var(--row-height));
  overflow-y: scroll;
  overscroll-behavior: contain;
  scroll-snap-type: y mandatory;
  scrollbar-width: none;
  mask-image: linear-gradient(transparent, black 40% 60%, transparent);
  font-size: 22px;
  line-height: var(--row-height);
  text-align: center;
  cursor: pointer;
  user-select: none;
}

.time-wheel > div {
  scroll-snap-align: center;
}

/* Gesture Handler disables touch scrolling over a gesture's view. On a phone, a vertical drag over these still scrolls. */
[data-testid='pageSwipeArea'],
[role='slider'] {
  touch-action: pan-y !important;
}
