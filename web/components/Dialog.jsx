import { Drawer, Modal } from '@mantine/core';
import { useDeferredValue, useEffect, useState } from 'react';

/** For each open dialog, lowest first, the function that tells it whether it is on top. */
let openDialogs = [];

function setOpenDialogs(dialogs) {
  openDialogs = dialogs;
  for (const setIsOnTop of dialogs) setIsOnTop(setIsOnTop === dialogs.at(-1));
}

function useIsOnTop(opened) {
  const [isOnTop, setIsOnTop] = useState(false);
  useEffect(() => {
    if (!opened) return undefined;
    setOpenDialogs([...openDialogs, setIsOnTop]);
    return () => setOpenDialogs(openDialogs.filter((other) => other !== setIsOnTop));
  }, [opened]);
  // Deferred, so that the Escape which uncovers a dialog does not close it as well.
  return useDeferredValue(isOnTop);
}

/** Mantine's Modal, except that Escape closes only the dialog on top. */
export function Dialog({ opened = true, ...modal }) {
  return <Modal opened={opened} closeOnEscape={useIsOnTop(opened)} {...modal} />;
}

/** The same for Mantine's Drawer. */
export function SideDialog({ opened = true, ...drawer }) {
  return <Drawer opened={opened} closeOnEscape={useIsOnTop(opened)} {...drawer} />;
}
