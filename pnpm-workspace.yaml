packages:
  - apps/*
  - lib/*

# Metro and the Jest presets expect one flat node_modules.
nodeLinker: hoisted

onlyBuiltDependencies:
  - esbuild
  - unrs-resolver

ignoredBuiltDependencies:
  - '@parcel/watcher'
  - '@scarf/scarf'
