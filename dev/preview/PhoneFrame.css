.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dfe5ea;
  color: #11181c;
  font:
    13px/1.4 PlusJakartaSans-Regular,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #11181c;
  border-radius: 36px;
  background: #f4f5f6;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}
.preview aside {
  width: 264px;
  max-height: 100vh;
  overflow-y: auto;
}
.preview h1 {
  margin: 0;
  color: #066585;
  font:
    32px/1.6 Pacifico-Regular,
    cursive;
}
.preview fieldset {
  margin: 16px 0;
  padding: 0;
  border: 0;
}
.preview legend {
  padding: 0 0 4px;
  font-family: PlusJakartaSans-Bold, sans-serif;
}
.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  accent-color: #08759a;
}
.preview button,
.preview select {
  padding: 6px 12px;
  border: 1px solid #848d93;
  border-radius: 8px;
  background: #ffffff;
  font: inherit;
}
.preview select {
  width: 120px;
  padding: 2px 8px;
}
