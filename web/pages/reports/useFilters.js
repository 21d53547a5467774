import { useSearchParams } from 'react-router';

/** A report's filters, kept in the address so that it can be shared. A change goes back to page 1. */
export function useFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);

  function change(changes) {
    const next = { ...filters, page: null, ...changes };
    setSearchParams(Object.entries(next).filter(([, value]) => value));
  }
  return [filters, change];
}
