/* DesktopFrame sets the `framed` class and the --screen-* properties. */
body.framed {
  --panel-width: min(max(420px, 100vw - 620px), 820px);
  --column-gap: 56px;
  --phone-width: calc(var(--screen-width) * var(--screen-scale));
  --phone-left: calc(50vw - (var(--phone-width) + var(--column-gap) + var(--panel-width)) / 2);
  background: var(--page-color);
}

/*
 * The body's divs are the app's root and the portals of its modals. The transform makes each the
 * containing block of its fixed descendants, which keeps dialogs on the phone's screen.
 */
body.framed > div,
.phone-frame {
  position: fixed;
  top: calc(50vh - var(--screen-height) / 2);
  left: var(--phone-left);
  width: var(--screen-width);
  height: var(--screen-height) !important;
  border-radius: var(--screen-radius);
  overflow: clip;
  transform: scale(var(--screen-scale));
  transform-origin: left center;
}

body.framed > div:empty {
  pointer-events: none;
}

.phone-frame {
  z-index: 1;
  display: flex;
  pointer-events: none;
  box-shadow:
    0 0 0 9px #060a14,
    0 0 0 11px #46526d,
    0 28px 64px 8px #0c1b3847;
}

.dev-panel {
  position: fixed;
  inset: 0 0 0 calc(var(--phone-left) + var(--phone-width) + var(--column-gap));
  padding-block: 32px;
  overflow-y: auto;
}

.dev-panel > div {
  width: var(--panel-width);
}

/*
 * A covered screen keeps its layout on a phone. In a browser React Navigation sets `display: none`,
 * so a virtualized list would measure its rows as empty and mount all of them.
 */
#root [style*='display: none']:is([aria-hidden='true'], :has(> [aria-hidden='true'])) {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone, text does not shrink to fit a row unless its style says so. */
:where(#root [dir='auto']) {
  flex-shrink: 0;
  max-width: 100%;
}

/* The app draws its own border around a focused field. */
#root input {
  outline: none;
}

/* Dragging an image would interrupt the app's pan gestures. */
#root img {
  pointer-events: none;
}

/* Dragging an image out of the page would cancel a swipe that starts on it. */
#root img {
  -webkit-user-drag: none;
}
