-- Why a row is invalid, such as "Refunded". It is empty on a valid row.
alter table database_values add column reason text not null default '';

-- Which column held what in the last imported files, so that the next one needs no choosing.
alter table databases add column import_mappings jsonb not null default '[]';
