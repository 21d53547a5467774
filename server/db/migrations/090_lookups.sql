-- The duplicate check. Its key is one expression, so that PostgreSQL cannot choose another of the
-- service's indexes and read all its scans, as it does while statistics know nothing of the service.
create index on scans ((service_id::text || code_key), scanned_at) where counts_as_use;
