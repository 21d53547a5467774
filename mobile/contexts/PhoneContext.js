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

/** Undefined for a service that is archived, not assigned to this user, or not loaded yet. */
export function useAssignedService(serviceId) {
  return useAccount(({ services }) => services?.find(({ id }) => id === serviceId));
}

export function useKnown(select) {
  return useStore(usePhone().known, select);
}

/** For earlier scans and their questions: also a service that has since been unassigned or archived. */
export function useKnownService(serviceId) {
  const former = useKnown(({ services }) => services.find(({ id }) => id === serviceId));
  return useAssignedService(serviceId) ?? former;
}

/** Whether this service is assigned, but needs a newer version of the app. */
export function useNeedsUpdate(serviceId) {
  return useAccount(({ unsupportedServices }) =>
    unsupportedServices.some(({ id }) => id === serviceId),
  );
}

/** A screen can render once more after sign-out has cleared the organisation. */
export function useTimeZone() {
  return useAccount(({ organisation }) => organisation?.timeZone);
}

export function usePreferences(select) {
  return useStore(usePhone().preferences, select);
}

export function useStatus(select) {
  return useStore(usePhone().status, select);
}
