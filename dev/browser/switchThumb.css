/* react-native-web ignores `thumbColor` while a switch is on, and draws a teal thumb. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
