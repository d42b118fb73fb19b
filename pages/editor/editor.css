html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}
