import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

const WIDGET_DIRECTORY = join(__dirname, '../../targets/widget');

export const SWIFT_FILE_NAMES = readdirSync(WIDGET_DIRECTORY).filter((name) =>
  name.endsWith('.swift'),
);

const readWasm = (specifier) => new Uint8Array(readFileSync(require.resolve(specifier)));

/** Resolves to an object from each Swift file's name to the root node of its syntax tree. */
export async function parseSwiftFiles() {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(await Language.load(readWasm('tree-sitter-wasms/out/tree-sitter-swift.wasm')));
  return Object.fromEntries(
    SWIFT_FILE_NAMES.map((name) => [
      name,
      parser.parse(readFileSync(join(WIDGET_DIRECTORY, name), 'utf8')).rootNode,
    ]),
  );
}

export function listNodeTexts(node, nodeType) {
  return node.descendantsOfType(nodeType).map(({ text }) => text);
}

function readProperty(declaration) {
  const [typeAnnotation] = declaration.descendantsOfType('type_annotation');
  return [declaration.childForFieldName('name').text, typeAnnotation.lastNamedChild.text];
}

/** Returns `structs` (name → field → type) and `enums` (name → cases) declared under `rootNode`. */
export function readSchema(rootNode) {
  const schema = { structs: {}, enums: {} };
  for (const declaration of rootNode.descendantsOfType('class_declaration')) {
    const name = declaration.childForFieldName('name').text;
    const body = declaration.childForFieldName('body');
    if (body.type === 'enum_class_body') {
      schema.enums[name] = listNodeTexts(body, 'simple_identifier');
    } else {
      const properties = body.descendantsOfType('property_declaration');
      schema.structs[name] = Object.fromEntries(properties.map(readProperty));
    }
  }
  return schema;
}
