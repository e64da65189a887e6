import path from 'node:path';

import { PERMISSION_KEYS } from '@Domain/Launcher/permission';
import ts from 'typescript';

import { deviceKotlinFiles, listQualifiedNames } from './kotlinSources';
import {
  listCaptures,
  MODULE_DIRECTORY,
  PROJECT_DIRECTORY,
  readFiles,
  readText,
} from './projectFiles';

const EXPO_MODULE_CLASS_PATH =
  'node_modules/expo-modules-core/android/src/main/java/expo/modules/kotlin/modules/Module.kt';

// Captures `Async`, the function name and the lambda's parameters.
const KOTLIN_FUNCTION_PATTERN =
  /\b(Async)?Function(?:<.+>)?\("(\w+)"\)(?: Coroutine|\.SuspendBody<.+?>)? \{\s*(?:((?:\w+: [\w<>?]+,?\s*)*)->)?/g;

function formatSignature(name, parameterCount, isAsync) {
  return `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;
}

function parseTypeScriptModule({ relativePath, text }) {
  const sourceFile = ts.createSourceFile(relativePath, text, ts.ScriptTarget.Latest, true);
  const [, typeName, name] = text.match(/requireNativeModule<(\w+)>\('(\w+)'\)/);
  const declaration = sourceFile.statements.find((statement) => statement.name?.text === typeName);
  const eventMembers = declaration.heritageClauses?.[0].types[0].typeArguments?.[0].members ?? [];
  return {
    name,
    events: eventMembers.map((member) => member.name.text).sort(),
    functions: declaration.members
      .map((member) =>
        formatSignature(
          member.name.text,
          member.parameters.length,
          member.type.getText().startsWith('Promise<'),
        ),
      )
      .sort(),
  };
}

function parseKotlinModule({ code }) {
  const functions = [...code.matchAll(KOTLIN_FUNCTION_PATTERN)].map(
    ([, asyncPrefix, name, parameters = '']) =>
      formatSignature(
        name,
        listCaptures(parameters, /: (?!Promise\b)(\w+)/g).length,
        Boolean(asyncPrefix),
      ),
  );
  return {
    name: listCaptures(code, /\bName\("(\w+)"\)/g)[0],
    events: listCaptures(listCaptures(code, /\bEvents\((.+)\)/g).join(), /"(\w+)"/g).sort(),
    functions: functions.sort(),
  };
}

function listEnumValues(enumName) {
  const { code } = deviceKotlinFiles.find((file) => file.code.includes(`enum class ${enumName}(`));
  return listCaptures(code, /^\s+[A-Z_]+\("(\w+)"\),$/gm);
}

const typeScriptModules = readFiles(path.join(MODULE_DIRECTORY, 'src'), 'Module.ts').map(
  parseTypeScriptModule,
);
const kotlinModuleFiles = deviceKotlinFiles.filter(({ code }) => code.includes(' : Module()'));
const kotlinModules = kotlinModuleFiles.map(parseKotlinModule);

test.each(typeScriptModules)('$name has the same functions and events in Kotlin', (expected) => {
  expect(kotlinModules.find(({ name }) => name === expected.name)).toEqual(expected);
});

test('TypeScript declares every Kotlin module', () => {
  const listModuleNames = (modules) => modules.map(({ name }) => name).sort();

  expect(listModuleNames(typeScriptModules)).toEqual(listModuleNames(kotlinModules));
});

test('the module config registers exactly the Kotlin modules', () => {
  const config = JSON.parse(readText(MODULE_DIRECTORY, 'expo-module.config.json'));
  const classNames = kotlinModuleFiles
    .flatMap(listQualifiedNames)
    .filter((name) => name.endsWith('Module'));

  expect(config.android.modules.sort()).toEqual(classNames.sort());
});

test.each(kotlinModuleFiles)('$relativePath sends exactly the events that it declares', (file) => {
  const sentEvents = new Set(listCaptures(file.code, /\bsendEvent\("(\w+)"/g));

  expect([...sentEvents].sort()).toEqual(parseKotlinModule(file).events);
});

test.each(kotlinModuleFiles)("$relativePath hides no property of Expo's Module class", (file) => {
  const baseClassText = readText(PROJECT_DIRECTORY, EXPO_MODULE_CLASS_PATH);
  const inheritedNames = listCaptures(baseClassText, /^ {2}(?:override )?va[lr] (\w+)/gm);

  const ownNames = listCaptures(file.code, /^ {4}(?:private )?va[lr] (\w+)/gm);

  expect(inheritedNames).toContain('runtime');
  expect(ownNames.filter((name) => inheritedNames.includes(name))).toEqual([]);
});

test('the widget view defines the widgetId prop', () => {
  const { code } = kotlinModuleFiles.find((file) => file.code.includes('"EvenhourSystemWidgets"'));

  expect(listCaptures(code, /\bProp\("(\w+)"\)/g)).toEqual(['widgetId']);
});

test('Kotlin has the permission keys of the app', () => {
  expect(listEnumValues('PermissionKey')).toEqual(PERMISSION_KEYS);
});

test('Kotlin has the orientation locks of the app', () => {
  expect(listEnumValues('OrientationLock')).toEqual(['free', 'portrait', 'landscape']);
});
