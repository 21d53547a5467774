import { readdirSync } from 'node:fs';
import { z } from 'zod';

const SCHEMA_FOLDER = new URL('../../core/schemas/', import.meta.url);

/** Each object that core/schemas exports is named after its export: `scanSchema` is Scan. */
const NAMES = new Map();
for (const file of readdirSync(SCHEMA_FOLDER).filter((name) => !name.endsWith('.test.js'))) {
  const exported = await import(new URL(file, SCHEMA_FOLDER).href);
  for (const [name, schema] of Object.entries(exported)) {
    if (schema instanceof z.ZodObject) NAMES.set(schema, capitalised(name.replace(/Schema$/, '')));
  }
}

export function capitalised(word) {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/**
 * A zod schema as JSON Schema, for a request (`io` is 'input') or a reply ('output'). Named objects
 * become references, and are added to `components`.
 */
export function toJsonSchema(schema, io, components) {
  function override({ zodSchema, jsonSchema }) {
    // A reply may gain fields, and a generated client must not refuse those.
    if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
    if (jsonSchema.format) delete jsonSchema.pattern;
    if (!NAMES.has(zodSchema)) return;

    const name = nameOf(zodSchema, io);
    components[name] = { ...jsonSchema };
    for (const keyword of Object.keys(jsonSchema)) delete jsonSchema[keyword];
    jsonSchema.$ref = `#/components/schemas/${name}`;
  }

  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    override,
    unrepresentable: 'any',
  });
  return jsonSchema;
}

/** A request may leave out fields that a reply always has, so the two get a name each. */
function nameOf(schema, io) {
  const name = NAMES.get(schema);
  return io === 'input' && !name.endsWith('Input') ? `${name}Input` : name;
}
