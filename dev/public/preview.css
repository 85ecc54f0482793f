@font-face {
  font-family: 'Metropolis-Medium';
  font-weight: 100 900;
  src: url('/fonts/Metropolis-Medium.otf');
}

@font-face {
  font-family: 'Metropolis-SemiBold';
  font-weight: 100 900;
  src: url('/fonts/Metropolis-SemiBold.otf');
}

@font-face {
  font-family: 'Metropolis-Bold';
  font-weight: 100 900;
  src: url('/fonts/Metropolis-Bold.otf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body,
#app {
  display: flex;
  flex-direction: column;
}

#app {
  flex: 1;
  min-height: 0;
}

/* The counterpart of Android's OverlayFocusListener.kt. */
#covered-overlay {
  interactivity: inert;
}

.bundle-error {
  padding: 16px;
  font: 14px monospace;
  white-space: pre-wrap;
}

#controls {
  color: #f2f2f2;
  font:
    13px system-ui,
    sans-serif;
}

#controls button {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#controls .panel {
  background: #26262b;
}

#controls summary {
  padding: 4px 12px;
  font-size: 11px;
  cursor: pointer;
}

#controls .panel-content {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 24px;
  max-height: 45vh;
  padding: 0 12px 12px;
  overflow-y: auto;
}

#controls fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  margin: 0;
  padding: 0;
  border: 0;
}

#controls legend {
  padding: 8px 0 4px;
  color: #b8b8c0;
  font-size: 11px;
  text-transform: uppercase;
}

#controls fieldset button {
  padding: 6px 10px;
  border-radius: 6px;
  background: #45454d;
}

#controls fieldset button:disabled {
  opacity: 0.5;
  cursor: default;
}

#controls .notification {
  display: flex;
  background: #3a3a42;
}

#controls .notification button {
  padding: 12px;
  background: none;
  text-align: left;
}

#controls .notification button:first-child {
  flex: 1;
}
