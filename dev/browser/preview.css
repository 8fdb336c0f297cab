/* The app sets bold text by font family alone. Stating the weight lets axe apply the contrast
   threshold of large bold text. */
.font-bold {
  font-weight: 700;
  font-synthesis: none;
}

/* A covered screen keeps its layout, as on a phone. With `display: none`, FlashList measures its
   rows as 0 high and can then leave out the last one. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
