const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports may only point down this list. */
const LAYERS = [
    ['test', 'bench', 'scripts', 'dev'],
    ['app'],
    ['components'],
    ['hooks', 'contexts'],
    ['services'],
    ['theme', 'i18n', 'content'],
    ['records'],
    ['hamburg'],
    ['astronomy'],
];
const filesOf = (layers) => layers.flat().map((folder) => `${folder}/**`);
const zones = [
    ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
    { target: ['index.ts', 'launch.tsx'], from: LAYERS[0] },
    { target: 'components/ui', from: 'components', except: ['./ui'] },
    { target: 'components/ui', from: 'services' },
];

const lacking = (selector) => ({ selector, message: 'Hermes lacks this.' });
const member = (object, property) => `MemberExpression[object.name=/^(${object})$/][property.name=/^(${property})$/]`;
const HERMES = [
    lacking('MemberExpression[property.name=/^(toSorted|toBase64|toHex|isSubsetOf|isSupersetOf|isDisjointFrom)$/]'),
    lacking(member('Object|Map', 'groupBy')),
    lacking(member('Array', 'fromAsync')),
    lacking(member('Uint8Array', 'fromBase64|fromHex')),
    lacking(member('Intl', 'PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter')),
    lacking(member('Temporal|Iterator|WebAssembly|Buffer', '.*')),
    lacking(
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
            '[object.callee.object.name!="Object"]' +
            '[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
    ),
];
const THEME_AND_I18N = [
    { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from the theme.' },
    {
        selector:
            'Property[key.name=/^(fontSize|lineHeight|gap|(padding|margin).*|border.*Radius)$/] > Literal[value>0]',
        message: 'Sizes come from the theme.',
    },
    { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Strings go through i18n.' },
    {
        selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
        message: 'A phone draws text only inside a Text.',
    },
];

module.exports = defineConfig([
    { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'expo-env.d.ts'] },
    expo,
    {
        rules: {
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
            // tsc makes these checks, without parsing every dependency again.
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**'],
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    { files: filesOf(LAYERS.slice(1)), rules: { 'no-restricted-syntax': ['error', ...HERMES] } },
    { files: filesOf(LAYERS.slice(1, 4)), rules: { 'no-restricted-syntax': ['error', ...HERMES, ...THEME_AND_I18N] } },
    {
        files: filesOf(LAYERS.slice(-3)),
        rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|i18next)' }] }] },
    },
]);
