name: Packages
on:
  schedule:
    - cron: '17 9 * * 1'
    # This run only opens the cache of downloads, which GitHub drops after a week without use.
    - cron: '17 9 * * 4'
  workflow_dispatch:
    inputs:
      arguments:
        description: For region:refresh, such as "boston" or "--accept-loss boston"
permissions:
  contents: read
# Two runs at once would overwrite each other's catalogue.
concurrency: packages
jobs:
  # A job's own condition cannot read secrets.
  host:
    runs-on: ubuntu-latest
    outputs:
      is-set: ${{ steps.look.outputs.is-set }}
    steps:
      - id: look
        run: echo "is-set=${{ secrets.PACKAGE_HOST != '' }}" >> "$GITHUB_OUTPUT"
  publish:
    needs: host
    if: needs.host.outputs.is-set == 'true'
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
        with:
          ref: ${{ vars.RELEASED_REF }}
      - uses: actions/setup-node@v4
        with:
          node-version: 20
      - run: npm ci
      - uses: actions/cache/restore@v4
        with:
          path: regions/downloads
          key: downloads-${{ github.run_id }}
          restore-keys: downloads-
      - id: publish
        name: Refresh and upload
        if: github.event.schedule != '17 9 * * 4'
        env:
          PACKAGE_HOST: ${{ secrets.PACKAGE_HOST }}
          FEEDS_BY_HAND: ${{ secrets.FEEDS_BY_HAND }}
          SSH_KEY: ${{ secrets.PACKAGE_HOST_SSH_KEY }}
          KNOWN_HOSTS: ${{ secrets.PACKAGE_HOST_KNOWN_HOSTS }}
          ARGUMENTS: ${{ inputs.arguments || vars.PACKAGE_REGIONS }}
          NODE_OPTIONS: --max-old-space-size=6144
        run: |
          mkdir -p ~/.ssh
          install -m 600 <(echo "$SSH_KEY") ~/.ssh/id_ed25519
          echo "$KNOWN_HOSTS" > ~/.ssh/known_hosts
          read -ra arguments <<< "$ARGUMENTS"
          .ci/publish "${arguments[@]}"
      - uses: actions/cache/save@v4
        if: ${{ !cancelled() && steps.publish.outcome != 'skipped' }}
        with:
          path: regions/downloads
          key: downloads-${{ github.run_id }}
