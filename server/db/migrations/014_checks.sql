alter table services
  add column checks jsonb not null default '[]',
  add column match_pattern text,
  add column card_columns jsonb not null default '[]',
  -- Chosen by whoever creates the service, so that a request sent again makes no second one.
  add column request_id text,
  add unique (org_id, request_id);

-- A question now has a list of conditions, `when`.
create function pg_temp.with_no_conditions(questions jsonb) returns jsonb language sql as $$
  select coalesce(jsonb_agg(question || '{"when": []}' order by place), '[]')
  from jsonb_array_elements(questions) with ordinality as script (question, place)
$$;
-- This changes no rule, so no trigger may take it for an edit.
alter table services disable trigger user;
update services
set questions = pg_temp.with_no_conditions(questions),
    archived_questions = pg_temp.with_no_conditions(archived_questions);
alter table services enable trigger user;
drop function pg_temp.with_no_conditions;

-- An answer now keeps the prompt that was asked. Stored ones get the prompt that their question has.
create function pg_temp.with_prompts(answers jsonb, questions jsonb) returns jsonb language sql as $$
  select jsonb_agg(
           answer || jsonb_build_object('prompt', coalesce(question -> 'prompt', answer -> 'questionId'))
           order by place)
  from jsonb_array_elements(answers) with ordinality as given (answer, place)
  left join jsonb_array_elements(questions) as question on question -> 'id' = answer -> 'questionId'
$$;
update scans set answers = pg_temp.with_prompts(answers, questions || archived_questions)
from services where services.id = service_id and answers <> '[]';
update runs set answers = pg_temp.with_prompts(answers, questions || archived_questions)
from services where services.id = service_id and answers <> '[]';
drop function pg_temp.with_prompts;

-- Each answer is also found under 'ID:PROMPT', which tells the wordings of one question apart.
create or replace function answers_by_id(answers jsonb) returns jsonb language sql immutable strict
  return (
    select coalesce(jsonb_object_agg(key, given), '{}')
    from jsonb_array_elements(answers) as answer,
         coalesce(answer ->> 'mediaPath', answer ->> 'value') as given,
         lateral (values (answer ->> 'questionId'),
                         ((answer ->> 'questionId') || ':' || (answer ->> 'prompt'))) as keys (key)
    where given <> '' and key is not null
  );
