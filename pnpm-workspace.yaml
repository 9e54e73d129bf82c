packages:
  - packages/expo
  - packages/config/*
  - packages/shared/*

# Metro resolves through one flat node_modules.
nodeLinker: hoisted
engineStrict: true
confirmModulesPurge: false

onlyBuiltDependencies:
  - esbuild
  - unrs-resolver

overrides:
  three: 0.188.0
  sax: ^1.4.1
  # Later releases need Node 22.
  eslint-plugin-expo: ~1.0.0
