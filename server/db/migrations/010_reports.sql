-- An offline scan brings its own details, so a report must survive any text where it expects a
-- number or a day. Both of these give null for such text.
create function as_number(given text) returns numeric language sql immutable
  return case when given ~ '^[-+]?[0-9]+(?:[.][0-9]+)?$' then given::numeric end;

create function as_day(given text) returns date language plpgsql stable strict as $$
begin
  return to_date(given, 'YYYY-MM-DD');
exception when data_exception then
  return null;
end $$;

-- The filled answers of a scan or run, as an object by question id.
create function answers_by_id(answers jsonb) returns jsonb language sql immutable strict
  return (
    select coalesce(jsonb_object_agg(answer ->> 'questionId', given), '{}')
    from jsonb_array_elements(answers) as answer,
         coalesce(answer ->> 'mediaPath', answer ->> 'value') as given
    where given <> ''
  );

-- Of two values for one key, the later one stays.
create aggregate merge_objects(jsonb) (sfunc = jsonb_concat, stype = jsonb);
