.scene-picker {
  position: fixed;
  top: 120px;
  right: 0;
  max-height: calc(100% - 160px);
  overflow-y: auto;
  border-radius: 12px 0 0 12px;
  background: #20232c;
  color: #f1f2f6;
  font:
    13px system-ui,
    sans-serif;
  color-scheme: dark;
}
.scene-picker[open] {
  width: 210px;
  padding: 12px;
}
.scene-picker summary {
  font-weight: 600;
  cursor: pointer;
  list-style: none;
}
.scene-picker:not([open]) summary {
  width: 10px;
  height: 56px;
  font-size: 0;
}
.scene-picker :is(button, label, input) {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 6px;
  font: inherit;
  text-align: left;
}
.scene-picker :is(button, input) {
  padding: 8px 10px;
  border: 0;
  border-radius: 8px;
  background: #343846;
}
.scene-picker button:hover {
  background: #4f46e5;
  cursor: pointer;
}
.scene-picker code {
  display: block;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
  opacity: 0.75;
}
@media (min-width: 960px) {
  .scene-picker {
    top: 16px;
    right: auto;
    left: calc(50% + 231px);
    border-radius: 12px;
  }
}
