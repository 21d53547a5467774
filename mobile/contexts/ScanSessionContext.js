import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

/** Holds a ScanSession. Outside Scan it is that of the Scan screen underneath, or null. */
export const ScanSessionContext = createContext(null);
const ShareContext = createContext(null);

export function ScanSessionProvider({ children }) {
  const [session, setSession] = useState(null);
  return (
    <ShareContext value={setSession}>
      <ScanSessionContext value={session}>{children}</ScanSessionContext>
    </ShareContext>
  );
}

/** The state setter with which Scan shares its session with the screens that open over it. */
export function useShareScanSession() {
  return useContext(ShareContext);
}

export function useScanSession() {
  return useContext(ScanSessionContext);
}

/** One part of the session's state. The component renders again only when that part changes. */
export function useScanState(select) {
  return useStore(useScanSession().store, select);
}

export function useScanService() {
  return useScanState(({ service }) => service);
}

export function useCameraState(select) {
  return useStore(useScanSession().camera.store, select);
}
