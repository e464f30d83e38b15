@font-face {
  font-family: BebasNeue-Regular;
  src: url('../../mobile/assets/fonts/BebasNeue-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../mobile/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}
