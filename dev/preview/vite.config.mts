import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import svgr from 'vite-plugin-svgr';

const projectDirectory = resolve(import.meta.dirname, '../..');
const port = Number(process.env.PREVIEW_PORT ?? 5173);
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
// React Native packages publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const WORKLET_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables)|reanimated-color-picker)\/.*\.js$/;
const APP_SOURCE_PATTERN = /^(?!.*node_modules).*\.tsx?$/;

/** Without the Babel plugin a worklet has no dependency list, so animations and reordering never update. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [WORKLET_PACKAGE_PATTERN, APP_SOURCE_PATTERN],
        code: /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Metro resolves `require('image.png')` to the image, while Vite resolves it to a module whose default is the URL. */
function unwrapRequiredImages(): Plugin {
  return {
    name: 'unwrap-required-images',
    enforce: 'pre',
    transform: {
      filter: { id: /node_modules\/.*\.js$/, code: '.png' },
      handler: (code) => ({ code: code.replace(/require\(['"][^'"]+\.png['"]\)/g, '$&.default'), map: null }),
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  envPrefix: 'PREVIEW_',
  cacheDir: `${projectDirectory}/node_modules/.vite`,
  plugins: [
    unwrapRequiredImages(),
    compileWorklets(),
    svgr({
      include: '**/*.svg',
      svgrOptions: {
        native: true,
        plugins: ['@svgr/plugin-svgo', '@svgr/plugin-jsx'],
        svgoConfig: { plugins: ['removeXMLNS'] },
      },
    }),
    react(),
  ],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: { extensions, alias: { '@': `${projectDirectory}/src`, 'react-native': 'react-native-web' } },
  optimizeDeps: {
    // Icon modules import it from inside node_modules, where Vite does not discover dependencies.
    include: ['react-native-svg'],
    rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [unwrapRequiredImages(), compileWorklets()] },
  },
  build: {
    outDir: `${projectDirectory}/build/preview`,
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
  },
  server: { host: '127.0.0.1', port, strictPort: true },
  preview: { host: '127.0.0.1', port, strictPort: true },
}));
