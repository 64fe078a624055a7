version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: weekly
    ignore:
      # Version 5 needs TextDecoder, which Hermes lacks.
      - dependency-name: pbf
        update-types: [version-update:semver-major]
