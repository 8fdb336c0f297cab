/* The app sets bold text by font family alone. Stating the weight lets axe apply the contrast
   threshold of large bold text. */
.font-bold {
  font-weight: 700;
  font-synthesis: none;
}
