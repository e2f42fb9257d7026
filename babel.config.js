const config = {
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

module.exports = (api) => {
  // Every release bundle passes through here, including those that Xcode and Gradle build.
  if (api.env('production') && !/^\s*https:\/\//i.test(process.env.HINOWA_API_URL ?? '')) {
    throw new Error('Set HINOWA_API_URL to the https:// address of the API server before building a release bundle.');
  }
  return config;
};
