# shellcheck shell=bash
# Sourced by .ci/run, with the repository root as the working directory.

SWIFT_DIRECTORY=/opt/shotstone-ci/swift

# Debian 12 has no Swift 6 package, so the compiler is installed in a Debian 13 root file system.
install_swift() {
  if [ ! -d "$SWIFT_DIRECTORY/root" ]; then
    create_swift_root
  fi
  install -D -m 755 .ci/swift-in-chroot "$SWIFT_DIRECTORY/bin/swift"
  export PATH="$SWIFT_DIRECTORY/bin:$PATH"
}

create_swift_root() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq mmdebstrap debian-archive-keyring

  local mirror_url
  # shellcheck disable=SC2016 # apt-get expands $(REPO_URI).
  mirror_url=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)

  # The root is renamed last, so that an interrupted installation starts again.
  rm -rf "$SWIFT_DIRECTORY/root.partial"
  mkdir -p "$SWIFT_DIRECTORY"
  mmdebstrap --quiet --variant=apt --include=swiftlang,swiftlang-dev,libsqlite3-dev \
    trixie "$SWIFT_DIRECTORY/root.partial" "$mirror_url"
  mv "$SWIFT_DIRECTORY/root.partial" "$SWIFT_DIRECTORY/root"
}

check_swift() {
  # Files that import Apple's frameworks can only be parsed.
  git ls-files -z '*.swift' | xargs -0 swift -frontend -parse
  npm run lint:swift
  npm run test:swift
  npm run test:swift-interoperability
}
