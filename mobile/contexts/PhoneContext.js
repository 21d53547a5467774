import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds what `openPhone` returns. */
export const PhoneContext = createContext(null);

export function usePhone() {
  return useContext(PhoneContext);
}

/** The parts that the entry point handed in. */
export function useDevice() {
  return usePhone().device;
}

export function useAccount(select) {
  return useStore(usePhone().account, select);
}

export function usePreferences(select) {
  return useStore(usePhone().preferences, select);
}

export function useStatus(select) {
  return useStore(usePhone().status, select);
}
