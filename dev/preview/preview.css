@font-face {
  font-family: PretendardJP-Regular;
  src: url('../../assets/fonts/PretendardJP-Regular.otf');
}

@font-face {
  font-family: PretendardJP-SemiBold;
  src: url('../../assets/fonts/PretendardJP-SemiBold.otf');
}

@font-face {
  font-family: PretendardJP-Bold;
  src: url('../../assets/fonts/PretendardJP-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* A short window simulates a phone with a home button; a tall one, a phone with a camera cutout and a home bar. */
.phone {
  --inset-top: 20px;
  --inset-bottom: 0px;
  overflow: hidden;
  /* Text in a native app is not selectable, so a mouse drag must not select it. */
  user-select: none;
}

.phone #root {
  display: flex;
  flex-direction: column;
}

.phone :is(input, textarea) {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures those values. */
.phone > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

@media (min-height: 700px) {
  .phone {
    --inset-top: 54px;
    --inset-bottom: 34px;
  }

  .phone::before,
  .phone::after {
    content: '';
    position: fixed;
    left: 50%;
    z-index: 100000;
    border-radius: 20px;
    translate: -50%;
    pointer-events: none;
  }

  .phone::before {
    top: 11px;
    width: 120px;
    height: 35px;
    background: black;
  }

  .phone::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: gray;
  }
}

/* Yoga's default; a browser would shrink an SVG below its given size. */
svg {
  flex-shrink: 0;
}
