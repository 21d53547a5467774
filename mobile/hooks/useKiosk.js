export function useKiosk(service) {
  return service.kiosk;
}
