body {
  background: var(--ground);
}

h1 {
  letter-spacing: -0.02em;
}

.mantine-Card-root {
  background: var(--card);
}

.mantine-Input-wrapper,
.mantine-Button-root {
  --input-height-sm: 40px;
  --button-height-sm: 40px;

  @media (pointer: coarse) {
    --input-height-sm: 44px;
    --button-height-sm: 44px;
    --button-height-xs: 44px;
  }
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 0.8125rem;
  line-height: 1.4;
}

.mantine-Checkbox-input:not(:checked) {
  border-color: var(--outline);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
}

.mantine-Title-root,
.mantine-Modal-title,
.mantine-Alert-message {
  overflow-wrap: anywhere;
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

/* Text in a table cell that takes the width it needs, up to its maximum, and then wraps. */
.wrapping {
  width: max-content;
  overflow-wrap: anywhere;
}

/* As wide as its table, so that the cue to scroll notices when the columns change. */
.mantine-TableScrollContainer-scrollContainerInner {
  display: table;
  width: 100%;
}

.pinned-last-column tr > :last-child {
  position: sticky;
  right: 0;
  background: var(--card);
}

.pinned-last-column tbody tr:hover > :last-child {
  @media (hover: hover) {
    background: inherit;
  }
}

.mantine-NavLink-root {
  min-height: 44px;
  border-radius: var(--mantine-radius-md);
  font-weight: 500;
}

a.mantine-Card-root:hover {
  border-color: var(--mantine-color-accent-text);
}

/* Stays in view while a long form scrolls under it. */
.dialog-footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-block: calc(-1 * var(--mantine-spacing-sm)) calc(-1 * var(--mantine-spacing-lg));
  padding-block: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  background: var(--mantine-color-body);
}

/* On a narrow screen a notice lies over the menu button. */
.mantine-Notifications-root {
  pointer-events: none;
}
