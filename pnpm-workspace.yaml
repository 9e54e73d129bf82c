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

# `npm install` would wreck this workspace. It stops at the first version that it cannot read and
# prints it, so the first dependency in package.json takes its version from a catalog with this name.
catalogs:
  Do not run npm install. Run npm start or npm test, which install what they need.:
    '@babel/core': ^7.29.21
