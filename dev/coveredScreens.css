/*
 * Android keeps the layout of a covered screen. React Navigation's web stack drops it, so a list on
 * that screen would measure each row as 0 and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
