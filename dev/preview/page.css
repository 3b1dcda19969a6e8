@import './panel/panel.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

.desktop {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #062b2a;
}

.phone-frame,
#panel-container {
  height: min(844px, 100vh - 40px);
}

.phone-frame {
  width: 390px;
  border: 10px solid #020b0b;
  border-radius: 44px;
  box-shadow: 0 0 0 1px #13625e;
}

#panel-container {
  display: flex;
  width: 320px;
  align-items: start;
}
