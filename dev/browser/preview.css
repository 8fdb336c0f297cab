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

.notification-banner {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f2f2f7;
  box-shadow: 0 8px 24px #0004;
  color: #111;
  font: 15px system-ui;
  text-align: left;
  white-space: pre-line;
}
