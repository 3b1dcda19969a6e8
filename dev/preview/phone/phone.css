@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../../src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --inset-top: 44px;
  --inset-bottom: 20px;
  -webkit-font-smoothing: antialiased;
}

@media (height < 640px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context measures the padding of this element. */
div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* Clipped to the symbols, and black or white by the content behind them. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  backdrop-filter: grayscale(1) invert(1) contrast(20);
  pointer-events: none;
}

.status-bar {
  top: calc(var(--inset-top) / 2 - 10px);
  width: 100%;
  height: 22px;
  clip-path: url('#status-bar-symbols');
  font-size: 14px;
  font-weight: 700;
}

.status-icons {
  font: 16px MaterialDesignIcons;
  letter-spacing: 2px;
}

.home-indicator {
  bottom: calc(var(--inset-bottom) / 2 - 4px);
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
}
