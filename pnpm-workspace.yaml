packages:
  - apps/*
  - packages/*
  - e2e
  - bench

# One version of each library that several packages share.
catalog:
  axios: ^1.23.0
  dayjs: ^1.11.23
  fast-check: ^4.11.1
  react: 19.2.3
  react-dom: 19.2.3
  typescript: 6.0.3
  vitest: 4.1.12
  zod: 4.7.3

# Every native binary ships inside its package, so no install script has to run.
ignoredBuiltDependencies:
  - '@sentry/cli'
  - esbuild
  - unrs-resolver

overrides:
  # The persister pins an older copy, whose types clash with react-query's.
  '@tanstack/query-core': 5.109.1
  # Version 3 needs Node 22. The one function that the plugin calls is the same in version 2.
  '@fastify/static>content-disposition': ^2.0.1

updateNotifier: false
