import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

// Workspace packages are TypeScript source and are inlined. npm packages stay external, because
// Knex requires optional drivers that esbuild cannot resolve.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@liftline/'),
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    cli: 'src/cli/main.ts',
    geoNamesWorker: 'src/db/bundledAddresses/geoNamesWorker.js',
    passwordWorker: 'src/gateways/passwordWorker.js',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external,
});
