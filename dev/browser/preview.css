/* react-native-web ignores `thumbColor` while a switch is on, and draws a teal thumb. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A hidden toast waits below the window, where it would let a focus change scroll the whole page. */
#root {
  overflow: clip;
}
