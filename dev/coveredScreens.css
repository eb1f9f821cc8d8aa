/*
 * On a phone, a screen under another keeps its layout and cannot be reached. In a browser the
 * router collapses it, so that a list mounts all its rows, or leaves it open to the Tab key.
 */
[aria-hidden="true"][style*="display: none"],
[style*="z-index: -1"] > [aria-hidden="true"] {
  display: flex !important;
  visibility: hidden;
}
