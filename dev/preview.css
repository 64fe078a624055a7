html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* As wide as a large phone at most. */
main {
  display: flex;
  max-width: 440px;
  margin: auto;
}

/* Phones draw no ring around a focused field, and no scroll bars. */
input {
  outline: none;
}
* {
  scrollbar-width: none;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}
