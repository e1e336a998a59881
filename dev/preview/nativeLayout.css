/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * On a phone a covered screen keeps its layout. In a browser React Navigation collapses it, and
 * FlashList then measures every row as 0 px tall and mounts them all.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A phone positions glyphs at fractions of a pixel. Rounding them narrows the gaps between words. */
body * {
  text-rendering: geometricPrecision;
}
