.desk,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  flex-direction: column;
  overflow: clip;
}

/* A phone draws no focus ring round a text field. */
input,
textarea {
  outline: none;
}

.wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #c8d2dd;
}

.wide .phone {
  flex: 0 0 390px;
  height: min(844px, 96vh);
  border-radius: 32px;
}

.panel {
  display: grid;
  gap: 12px;
  width: 280px;
  font-family: system-ui;
  overflow-wrap: anywhere;
  color: #11213a;
}

.panel label {
  display: flex;
  justify-content: space-between;
}

.panel select,
.panel input:not([type='checkbox']) {
  box-sizing: border-box;
  width: 160px;
  outline: revert;
}

/* React Native for Web paints the thumb of a switch that is on teal. A phone keeps our white. */
[role='switch'] [style*='rgb(0, 150, 136)'] {
  background-color: white !important;
}
