// Which parts of src/ may import which. docs/architecture.md explains the layout.
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A feature imports only features on lower rows. */
const FEATURE_ROWS = [
  ['backup', 'import', 'reports'],
  ['csvExport', 'goals', 'jobForm', 'reminders', 'shiftList'],
  ['clock', 'photos', 'stats', 'stubs'],
  ['pay'],
  ['shifts', 'payItems'],
  ['jobs', 'lock'],
  ['billing', 'regions', 'settings'],
];

const NO_TOOLING = {
  group: ['**/dev/**', '**/test/**', '@test/**', '**/bench/**'],
  message: 'Production code must not import dev/, test/ or bench/.',
};
const NO_COMMONJS_RESOLVER = {
  group: ['@hookform/resolvers/*'],
  message:
    "Import zodResolver from '@/core/zodResolver'. This entry bundles react-hook-form twice.",
};
const NO_INFRASTRUCTURE = {
  group: ['**/infrastructure/**'],
  message: 'Reach infrastructure through the Services interface.',
};
const NO_SCREENS = { group: ['**/screens/**'], message: 'Only the navigators import screens.' };
const NO_VIEWS = {
  group: ['**/screens/**', '**/components/**', '**/navigation/**'],
  message: 'This layer must not import screens, components or navigation.',
};
const NO_RUNTIME = {
  regex:
    '^(react|expo|@expo|@react-|zustand|i18next)|/(application|core|database|services|i18n|theme)/',
  message: 'Domain code is pure: no React, Expo, storage or clock.',
};
const NO_APPLICATION = {
  group: ['**/application/**'],
  message: "This layer imports only the features' domain/ directories.",
};
const NO_SERVICES = { group: ['**/services/**'], message: 'This layer is below services/.' };
const NO_FEATURES = {
  regex: '^[@.].*/(features|database|services|i18n|theme)/',
  message: 'core/ and utils/ must not import a feature, or a layer that does.',
};

const DIRECTORY_RESTRICTIONS = {
  screens: [NO_INFRASTRUCTURE],
  components: [NO_INFRASTRUCTURE, NO_SCREENS],
  services: [NO_INFRASTRUCTURE, NO_VIEWS, NO_APPLICATION],
  'services/infrastructure': [NO_SCREENS, NO_APPLICATION],
  database: [NO_INFRASTRUCTURE, NO_VIEWS, NO_APPLICATION, NO_SERVICES],
  i18n: [NO_INFRASTRUCTURE, NO_VIEWS, NO_APPLICATION],
  theme: [NO_INFRASTRUCTURE, NO_VIEWS, NO_APPLICATION],
  core: [NO_VIEWS, NO_FEATURES],
  utils: [NO_INFRASTRUCTURE, NO_VIEWS, NO_RUNTIME, NO_FEATURES],
};

const LAYER_RESTRICTIONS = {
  domain: [NO_INFRASTRUCTURE, NO_VIEWS, NO_RUNTIME],
  application: [NO_INFRASTRUCTURE, NO_VIEWS],
  infrastructure: [NO_VIEWS],
};

const FEATURES = FEATURE_ROWS.flat();

for (const feature of readdirSync(path.join(module.path, 'src/features'))) {
  if (!FEATURES.includes(feature)) throw new Error(`FEATURE_ROWS must list "${feature}"`);
}

function createRowRestriction(feature) {
  const rowIndex = FEATURE_ROWS.findIndex((row) => row.includes(feature));
  const forbiddenFeatures = FEATURE_ROWS.slice(0, rowIndex + 1)
    .flat()
    .filter((name) => name !== feature);
  return {
    regex: `(features|\\.\\.)/(${forbiddenFeatures.join('|')})/`,
    message: `"${feature}" may import only features on lower rows of FEATURE_ROWS.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_TOOLING, NO_COMMONJS_RESOLVER, ...patterns] },
      ],
    },
  };
}

module.exports = [
  restrictImports(['src/**', 'App.tsx', 'index.ts'], []),
  ...Object.entries(DIRECTORY_RESTRICTIONS).map(([directory, patterns]) =>
    restrictImports([`src/${directory}/**`], patterns),
  ),
  ...FEATURES.flatMap((feature) =>
    Object.entries(LAYER_RESTRICTIONS).map(([layer, patterns]) =>
      restrictImports(
        [`src/features/${feature}/${layer}/**`],
        [...patterns, createRowRestriction(feature)],
      ),
    ),
  ),
];
