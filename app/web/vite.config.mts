import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { chunks } from './chunks.mts';
import { compileAhead } from './compileAhead.mts';
import { plainIcons } from './plainIcons.mts';
import { precompress } from './precompress.mts';
import { reactNativeSources } from './reactNativeSources.mts';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...plain.map(one => `.web${one}`), ...plain];

export default defineConfig(({ mode }) => ({
  root: here('.'),
  base: '/app/',
  cacheDir: here('../../.cache/vite'),
  logLevel: 'warn',
  define: {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [reactNativeSources] },
  },
  plugins: [
    reactNativeSources,
    plainIcons,
    compileAhead,
    precompress,
    VitePWA({
      // main.tsx registers the worker.
      injectRegister: false,
      manifest: {
        name: 'Kith',
        short_name: 'Kith',
        description: 'A private messenger for friends and family',
        theme_color: '#D62A68',
        background_color: '#FFFFFF',
        share_target: {
          action: '/app/share',
          method: 'POST',
          enctype: 'multipart/form-data',
          params: {
            title: 'title',
            text: 'text',
            url: 'url',
            files: [
              {
                name: 'files',
                accept: [
                  'image/*',
                  'video/*',
                  'audio/*',
                  'text/*',
                  'application/*',
                ],
              },
            ],
          },
        },
        icons: [
          { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' },
          {
            src: 'icon-512.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'any maskable',
          },
        ],
      },
      workbox: {
        globPatterns: ['**/*.{js,css,html,svg}', 'assets/zxing_reader*.wasm'],
        navigateFallbackAllowlist: [/^\/app\//],
        importScripts: [
          'notifications.js',
          'earlierBuilds.js',
          'shareTarget.js',
        ],
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
  build: {
    outDir: here('../../dist/web'),
    // public/tooOld.js tells older browsers so.
    target: ['safari15.4', 'chrome98', 'firefox104'],
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    rolldownOptions: {
      preserveEntrySignatures: false,
      output: { codeSplitting: { groups: chunks } },
      // 'use client' means nothing here.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
  // `npm run web` takes everything outside /app/ from a `kith serve` beside it.
  server: {
    proxy: { '^/(?!app/)': { target: 'http://127.0.0.1:4400', ws: true } },
  },
}));
