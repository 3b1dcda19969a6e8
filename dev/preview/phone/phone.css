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

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring around a text input or a sheet's backdrop. */
input[aria-label],
textarea[aria-label],
[aria-modal] [aria-label='Close'] {
  outline: none;
}

/* Blending inverts the content behind the symbols, so they show on any screen. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  inset: 2px 26px auto;
  height: var(--inset-top);
  align-items: center;
  justify-content: space-between;
  color: white;
}

.status-bar.desaturation {
  mix-blend-mode: saturation;
}

.status-bar::before {
  content: attr(data-time);
  font-size: 14px;
  font-weight: 700;
}

.status-bar::after {
  content: attr(data-icons);
  font: 16px MaterialDesignIcons;
  letter-spacing: 2px;
}

.home-indicator {
  bottom: calc(var(--inset-bottom) / 2 - 4px);
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: white;
}
