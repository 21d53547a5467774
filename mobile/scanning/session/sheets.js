export function openSheet({ store }, sheet) {
  store.setState({ sheet });
}

/** A sheet that was opened from another names that one as `behind`. */
export function closeSheet({ store }) {
  store.setState(({ sheet }) => ({ sheet: sheet?.behind ?? null }));
}
