api() { route=$1; shift; curl -sS --fail-with-body -H "Authorization: Bearer $KEY" "$@" "$SERVER$route"; }
post() { api "$1" -H 'Content-Type: application/json' -d "$2"; }
its_id() { node -p 'JSON.parse(fs.readFileSync(0)).id'; }

# A database with one ticket
DATABASE=$(post /databases '{"name": "Tickets"}' | its_id)
printf 'value,response\nA100,Ada Lovelace\n' |
  api "/databases/$DATABASE/import" -H 'Content-Type: text/csv' --data-binary @-

# A service that checks it
SERVICE=$(post /services '{
  "name": "Main gate", "validation": "database", "databaseId": "'$DATABASE'"
}' | its_id)

# A scan, which comes back as valid
post /scans '{"scans": [{
  "id": "'$(node -p 'crypto.randomUUID()')'", "serviceId": "'$SERVICE'", "value": "A100",
  "captureType": "keyboard", "scannedAt": "'$(date -u +%FT%TZ)'"
}]}'

# The service's scans, as JSON and as CSV
api "/scans/changes?serviceId=$SERVICE"
api "/export?serviceId=$SERVICE"
