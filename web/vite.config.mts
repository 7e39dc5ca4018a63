import {defineConfig} from 'vite';

export default defineConfig({
  base: '/app/',
  build: {
    outDir: '../server/kitcall/web/static',
    emptyOutDir: true,
    // The Content-Security-Policy allows no data: URL.
    assetsInlineLimit: 0,
    rolldownOptions: {
      // The libraries' "use client" directives concern only server components.
      checks: {moduleLevelDirective: false},
      // The libraries change less often than the pages, so they stay cached across releases.
      output: {
        codeSplitting: {groups: [{name: 'react', test: /node_modules.react/}]},
      },
    },
  },
});
