// Copies the server's document templates, labels and stylesheet into a module that Metro can bundle.
const fs = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../server/quitus/rendering');
const OUTPUT_PATH = path.join(__dirname, '../src/pdf/templates.generated.js');

function readSource(relativePath, encoding = 'utf8') {
  return fs.readFileSync(path.join(SOURCE_DIRECTORY, relativePath), encoding);
}

function listFileStems(directory) {
  const fileNames = fs.readdirSync(path.join(SOURCE_DIRECTORY, directory)).sort();
  return fileNames.map((fileName) => path.parse(fileName).name);
}

function readTemplates() {
  const names = ['documents', 'partials'].flatMap((directory) =>
    listFileStems(`templates/${directory}`).map((stem) => `${directory}/${stem}`),
  );
  return Object.fromEntries(
    ['layout', ...names].map((name) => [name, readSource(`templates/${name}.liquid`)]),
  );
}

function readLabels() {
  // Only the server sends emails.
  const omitEmailLabel = (key, value) => (key.startsWith('email') ? undefined : value);
  return Object.fromEntries(
    listFileStems('labels').map((stem) => [
      stem,
      JSON.parse(readSource(`labels/${stem}.json`), omitEmailLabel),
    ]),
  );
}

function readStylesheet() {
  return readSource('templates/document.css').replace(
    /\.\.\/(fonts\/[\w-]+\.woff2)/g,
    (_, fontPath) => `data:font/woff2;base64,${readSource(fontPath, 'base64')}`,
  );
}

const constants = {
  TEMPLATES: readTemplates(),
  LABELS: readLabels(),
  STYLESHEET: readStylesheet(),
};
const declarations = Object.entries(constants).map(
  ([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)};\n`,
);
const header = '// Generated from server/quitus/rendering by `npm run generate`. Do not edit.\n';
fs.writeFileSync(OUTPUT_PATH, [header, ...declarations].join('\n'));
