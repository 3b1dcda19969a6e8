.panel {
  box-sizing: border-box;
  width: 100%;
  max-height: 100%;
  overflow-y: auto;
  padding: 4px 20px 20px;
  border-radius: 16px;
  background: #083d3b;
  color: #fff;
  color-scheme: dark;
  font-size: 14px;
}

.panel.overlay {
  position: fixed;
  z-index: 10001;
  bottom: 0;
  max-height: 80%;
  border-radius: 16px 16px 0 0;
  box-shadow: 0 0 0 100vh rgb(0 0 0 / 40%);
}

.panel h2 {
  margin: 18px 0 6px;
  color: #f4c25b;
  font-size: 13px;
}

.panel p {
  margin: 4px 0;
  color: #cdede8;
  font-size: 13px;
}

.panel p[role='alert'] {
  color: #ff8a80;
}

.panel label {
  display: grid;
  min-height: 36px;
  align-items: center;
  grid-template-columns: 96px minmax(0, 1fr);
}

.panel select,
.panel input[type='text'],
.panel button,
.panel ::file-selector-button {
  height: 30px;
  padding: 0 8px;
  border: 1px solid #2b7f7a;
  border-radius: 8px;
  background: #0e5551;
  color: #fff;
  cursor: pointer;
  font: inherit;
  text-overflow: ellipsis;
}

.panel input {
  font: inherit;
}

/* The track list shows the file's name. */
.panel ::file-selector-button {
  width: 100%;
}

.panel .buttons {
  display: flex;
  margin-top: 8px;
  gap: 8px;
}

.panel .buttons button {
  flex: 1;
}

.panel article {
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: #062b2a;
}

/* Lies in the status bar, where it covers nothing of the app. */
.panel-toggle {
  position: fixed;
  z-index: 10001;
  top: 0;
  left: calc(50% - 44px);
  width: 88px;
  height: 24px;
  border: 0;
  border-radius: 0 0 12px 12px;
  background: #020b0b;
  color: #cdede8;
  font-size: 11px;
}
