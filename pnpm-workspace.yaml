packages:
  - apps/*
  - lib/*

# Metro and the Jest presets expect one flat node_modules.
nodeLinker: hoisted

# ExcelJS asks for a release that brings in a package with no licence. From 0.12, bundling it needs the AWS SDK.
overrides:
  exceljs>unzipper: ^0.11.6

onlyBuiltDependencies:
  - esbuild
  - unrs-resolver

ignoredBuiltDependencies:
  - '@parcel/watcher'
  - '@scarf/scarf'
  - react-native-gifted-chat
