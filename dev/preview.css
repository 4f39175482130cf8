/* A phone keeps a covered screen laid out. The browser stack hides it with display: none, where
   every row measures 0 and FlashList renders the whole list. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
