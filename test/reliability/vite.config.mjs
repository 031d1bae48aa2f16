// Bundles the child process once, because compiling it with Babel at every
// start would take most of the test's time.
export default {
  logLevel: 'error',
  ssr: { noExternal: true, external: ['node-sqlite3-wasm'] },
  build: {
    ssr: 'test/reliability/killedProcess.js',
    rolldownOptions: {
      output: { format: 'cjs', entryFileNames: 'killedProcess.cjs' },
    },
  },
};
