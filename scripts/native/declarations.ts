import type { SgNode } from '@ast-grep/napi';

import { findNodes, listCaptures } from './sourceFiles';

// A module's members read `Name ShiftActivity`, `Events onActionQueued` or, with the parameter
// count, `AsyncFunction writeSnapshot/1`. A record's fields read `jobId` or, if optional, `role?`.

export function listTypeScriptMembers(file: SgNode): string[] {
  const functions = findNodes(file, 'method_signature').map((method) => {
    const parameters = method.field('parameters')?.children() ?? [];
    const parameterCount = parameters.filter((node) => node.isNamed()).length;
    return `AsyncFunction ${method.field('name')?.text()}/${parameterCount}`;
  });
  const events = listCaptures(file.text(), /\b(on[A-Z]\w+): \(/g);
  const names = listCaptures(file.text(), /(?:requireNativeModule<\w+>\(|MODULE_NAME = )'(\w+)'/g);
  return [
    ...functions,
    ...events.map((event) => `Events ${event}`),
    ...names.map((name) => `Name ${name}`),
  ];
}

/** Expo's module definition reads the same in Swift and Kotlin, with one member on a line. */
export function listNativeMembers(file: SgNode): string[] {
  const memberPattern = /^\s*(Name|Events|AsyncFunction|Function)(?:<.*>)?\("(\w+)"\)(.*)$/gm;
  return [...file.text().matchAll(memberPattern)].map(([, kind, name, closureHeader = '']) => {
    const parameterCount = listCaptures(closureHeader, /[({,] ?(\w+): /g).length;
    return kind?.endsWith('Function') ? `${kind} ${name}/${parameterCount}` : `${kind} ${name}`;
  });
}

/** Finds a Swift struct or a Kotlin class. */
export function findType(files: readonly SgNode[], typeName: string): SgNode {
  const type = files
    .flatMap((file) => findNodes(file, 'class_declaration'))
    .find((declaration) => findNodes(declaration, 'type_identifier')[0]?.text() === typeName);
  if (!type) throw new Error(`No struct or class has the typeName "${typeName}"`);
  return type;
}

function formatField(declaration: SgNode): string {
  const [name] = listCaptures(declaration.text(), /(\w+):/g);
  return declaration.text().endsWith('?') ? `${name}?` : `${name}`;
}

export function listSwiftFields(struct: SgNode): string[] {
  const members = struct.field('body')?.children() ?? [];
  return members.filter((member) => member.kind() === 'property_declaration').map(formatField);
}

export function listKotlinFields(dataClass: SgNode): string[] {
  return findNodes(dataClass, 'class_parameter').map(formatField);
}

/** Lists the keys of each constructor or function of the class that reads or writes JSON. */
export function listKotlinJsonKeys(dataClass: SgNode): string[][] {
  return ['secondary_constructor', 'function_declaration']
    .flatMap((kind) => findNodes(dataClass, kind))
    .map((member) => listCaptures(member.text(), /\.(?:get|opt|put)\w*\("(\w+)"/g))
    .filter((keys) => keys.length > 0);
}
