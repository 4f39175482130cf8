/* A phone keeps a covered screen or an inactive tab laid out, and spends nothing on drawing it.
   The browser's stack hides a screen with display: none, where every row measures 0 and FlashList
   renders the whole list. Its tab navigator goes on drawing a tab, behind the active one. */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores a Switch's thumbColor while it is on. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: #f4f7fb !important;
}
