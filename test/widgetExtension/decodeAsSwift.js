const PRIMITIVE_VALIDATORS = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Double: Number.isFinite,
};

/**
 * Walks the JSON `rootValue` as Swift's Decodable would for `rootType`, except that an extra or
 * omitted key is an error too. `schema` comes from `readSchema`.
 * @returns `errors`, and `variants`: each enum case and nil field seen, such as "Snapshot.chart".
 */
export function decodeAsSwift(rootValue, rootType, { structs, enums }) {
  const errors = [];
  const variants = new Set();

  function visitStruct(value, type, path) {
    for (const key of Object.keys(value)) {
      if (!(key in structs[type])) errors.push(`${path}.${key} is not a field of ${type}.`);
    }
    for (const [key, fieldType] of Object.entries(structs[type])) {
      if (fieldType.endsWith('?') && value[key] === null) variants.add(`${type}.${key}`);
      else visitValue(value[key], fieldType.replace(/\?$/, ''), `${path}.${key}`);
    }
  }

  function visitValue(value, type, path) {
    if (type.startsWith('[') && Array.isArray(value)) {
      value.forEach((element, index) =>
        visitValue(element, type.slice(1, -1), `${path}[${index}]`),
      );
    } else if (type in structs && value?.constructor?.name === 'Object') {
      visitStruct(value, type, path);
    } else if (enums[type]?.includes(value)) {
      variants.add(`${type}.${value}`);
    } else if (!PRIMITIVE_VALIDATORS[type]?.(value)) {
      errors.push(`${path} is ${JSON.stringify(value)}, expected ${type}.`);
    }
  }

  visitValue(rootValue, rootType, '$');
  return { errors, variants };
}
