import { isMap, isScalar, isSeq, LineCounter, parseDocument, Scalar, visit } from 'yaml';
import { collapseWhitespace } from '../../src/shared/utils/text.js';

const QUOTE_HINT = 'Put a text in straight quotes if it contains ": " or starts with a symbol.';
const INDENT_HINT = 'Check the indentation of this line and the previous one.';
const COLON_HINT = 'A field name needs ": " after it.';
const HASH_HINT = '"#" starts a comment. Put the text in quotes, or a space after the "#".';
const SYNTAX_HINTS = {
  BAD_INDENT: INDENT_HINT,
  BAD_SCALAR_START: QUOTE_HINT,
  BLOCK_AS_IMPLICIT_KEY: `${QUOTE_HINT} ${INDENT_HINT}`,
  DUPLICATE_KEY: 'This field appears twice; remove one.',
  MISSING_CHAR: `${COLON_HINT} A quote or bracket needs its closing one.`,
  MULTILINE_IMPLICIT_KEY: `${COLON_HINT} ${INDENT_HINT}`,
  MULTIPLE_DOCS: 'Remove the "---" line.',
  TAB_AS_INDENT: 'Indent with spaces.',
  TAG_RESOLVE_FAILED: QUOTE_HINT,
  UNEXPECTED_TOKEN: `${QUOTE_HINT} ${INDENT_HINT}`,
};

// YAML keeps every line break of a `|` block, and turns a blank line into one break elsewhere.
function normalizeParagraphs({ type, value }) {
  const paragraphBreak = type === Scalar.BLOCK_LITERAL ? /\n\s*\n/ : '\n';
  return value.split(paragraphBreak).map(collapseWhitespace).filter(Boolean).join('\n\n');
}

function normalizeScalar(_key, scalar) {
  if (typeof scalar.value === 'string') scalar.value = normalizeParagraphs(scalar);
}

// `address:` is equivalent to an absent field. A key without a colon has no value node and stays,
// so that the rest of `{ name: Port, north }` is reported as an unknown field.
function removeEmptyField(_key, { value }) {
  return isScalar(value) && value.value === null ? visit.REMOVE : undefined;
}

function findChild(node, key) {
  if (isSeq(node)) return { keyNode: node.items[key], valueNode: node.items[key] };
  const pair = isMap(node)
    ? node.items.find((item) => isScalar(item.key) && String(item.key.value) === key)
    : undefined;
  return { keyNode: pair?.key, valueNode: pair?.value };
}

/** Returns the text offset of the deepest part of `fieldPath` that exists under `node`. */
function findOffset(node, fieldPath) {
  if (fieldPath.length === 0) return undefined;
  const { keyNode, valueNode } = findChild(node, fieldPath[0]);
  return keyNode && (findOffset(valueNode, fieldPath.slice(1)) ?? keyNode.range[0]);
}

// `Pier #2` parses as `Pier` and a comment. An intended comment has a space after its `#`.
function isTruncatedText({ type, value, comment }) {
  return type === Scalar.PLAIN && typeof value === 'string' && /^\S/.test(comment ?? '');
}

// A text editor keeps the indentation of a long text on the next line, and a field typed there
// becomes part of that text. Prose has no underscores; the other names are the optional fields.
const INDENTED_FIELD_PATTERN = /^ +(\w+_\w+|address|artwork|diagram|line|phone|website):/m;

function findScalarError(scalar, text) {
  const [startOffset, endOffset] = scalar.range;
  if (isTruncatedText(scalar)) return { offset: startOffset, message: HASH_HINT };
  const isBlock = [Scalar.BLOCK_FOLDED, Scalar.BLOCK_LITERAL].includes(scalar.type);
  const match = isBlock && INDENTED_FIELD_PATTERN.exec(text.slice(startOffset, endOffset));
  if (!match) return undefined;
  const message = `"${match[1]}" is read as part of the text above. Reduce its indentation.`;
  return { offset: startOffset + match.index, message };
}

function findSyntaxError(document, text) {
  // Later errors are usually consequences of the first.
  const [error] = [...document.errors, ...document.warnings];
  if (error) {
    const hint = SYNTAX_HINTS[error.code] ?? '';
    return { offset: error.pos[0], message: `${error.message}. ${hint}`.trim() };
  }
  const nodeErrors = [];
  visit(document, {
    Alias(_key, alias) {
      if (alias.resolve(document)) return;
      nodeErrors.push({ offset: alias.range[0], message: `Unresolved alias. ${QUOTE_HINT}` });
    },
    Scalar(_key, scalar) {
      nodeErrors.push(findScalarError(scalar, text));
    },
  });
  return nodeErrors.find(Boolean);
}

/**
 * Parses `text` and normalises the white space of its strings.
 * Returns `{ data, findLine(fieldPath) }`, or `{ syntaxIssue: { line, message } }`.
 */
export function parseYaml(text) {
  const lineCounter = new LineCounter();
  const trimmedText = text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ')
    .replace(/[ \t]+$/gm, '');
  const document = parseDocument(trimmedText, { lineCounter, prettyErrors: false });
  const error = findSyntaxError(document, trimmedText);
  if (error) {
    const { line } = lineCounter.linePos(error.offset);
    return { syntaxIssue: { line, message: `YAML syntax error. ${error.message}` } };
  }
  visit(document, { Pair: removeEmptyField, Scalar: normalizeScalar });
  return {
    data: document.toJS(),
    findLine(fieldPath) {
      const offset = findOffset(document.contents, fieldPath);
      return offset === undefined ? undefined : lineCounter.linePos(offset).line;
    },
  };
}
