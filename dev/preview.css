@font-face {
  font-family: Inter-Regular;
  src: url('../assets/native/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/native/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: STIXTwoText-SemiBold;
  src: url('../assets/native/fonts/STIXTwoText-SemiBold.ttf');
}

@font-face {
  font-family: STIXTwoText-Italic;
  src: url('../assets/native/fonts/STIXTwoText-Italic.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone's scrollbars take no space. */
* {
  scrollbar-width: none;
}

/* A frame is transparent only while its colour scheme matches that of its page. */
iframe {
  color-scheme: normal;
}

/* A wide desktop window shows the app at the size of a phone. */
@media (min-width: 600px) and (not (pointer: coarse)) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #c7c9d1;
  }

  #root {
    width: 390px;
    max-height: 844px;
    border-radius: 16px;
  }
}
