const PLACE = { lat: 52.52, lng: 13.405, accuracyM: 12 };

export const location = {
  watch(listener) {
    listener(PLACE);
    return () => {};
  },
};
