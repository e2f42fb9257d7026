module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { extensions: ['.ts', '.tsx', '.js'], alias: { '@': `${__dirname}/src` } }],
    ['transform-inline-environment-variables', { include: ['HINOWA_API_URL'] }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Hermes cannot compile the non-literal import() in this Kysely module, which the app never calls.
      test: (filename) => filename?.endsWith('file-migration-provider.js') ?? false,
      plugins: ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'],
    },
  ],
};
