import ts from 'typescript';

// Each reader gives `{ name, functions, events }`, with a function as "async openSound(string)".

const TYPES = {
  Int: 'number',
  Double: 'number',
  String: 'string',
  URL: 'string',
  URI: 'string',
  Bool: 'boolean',
  Boolean: 'boolean',
  Data: 'Uint8Array',
  ByteArray: 'Uint8Array',
};

/** A function's name, then its closure's parameters: Swift's in brackets, Kotlin's before `->`. */
const DEFINITION =
  /\b(Async)?Function(?:<.*>)?\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\)|((?:\w+: [\w?]+,?\s*)+)->)?/g;

const signature = (isAsync, name, types) =>
  `${isAsync ? 'async ' : ''}${name}(${types.join(', ')})`;

export function nativeInterface(source) {
  const functions = [...source.matchAll(DEFINITION)].map(([, isAsync, name, swift, kotlin]) => {
    const types = [...(swift ?? kotlin ?? '').matchAll(/: ([\w?]+)/g)]
      .map(([, type]) => TYPES[type] ?? type)
      // Expo supplies this one itself.
      .filter((type) => type !== 'Promise');
    return signature(isAsync, name, types);
  });
  return {
    name: /\bName\("(\w+)"\)/.exec(source)[1],
    functions: functions.sort(),
    events: /\bEvents\(([^)]*)\)/.exec(source)[1].match(/\w+/g).sort(),
  };
}

/** Reads the interfaces named `…Functions` and `…Events`, but for those of the other system. */
export function declaredInterface(source, os) {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const otherSystem = os === 'ios' ? 'Android' : 'Ios';
  const membersOf = (ending) =>
    statements
      .filter(ts.isInterfaceDeclaration)
      .filter(({ name }) => name.text.endsWith(ending) && !name.text.startsWith(otherSystem))
      .flatMap(({ members }) => [...members]);
  const functions = membersOf('Functions').map(({ type, name, parameters }) =>
    signature(
      type.getText().startsWith('Promise<'),
      name.text,
      // The only indexed types are unions of strings.
      parameters.map(({ type }) => (ts.isIndexedAccessTypeNode(type) ? 'string' : type.getText())),
    ),
  );
  return {
    name: /requireNativeModule<\w+>\('(\w+)'\)/.exec(source)[1],
    functions: functions.sort(),
    events: membersOf('Events')
      .map(({ name }) => name.text)
      .sort(),
  };
}
